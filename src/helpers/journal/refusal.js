/** An action that a rule turned down. Its message is written for the user. */
export class Refusal extends Error {}
