/**
 * The app provides a component under this key, and the open screen shows it under its title.
 * @type {import('vue').InjectionKey<import('vue').Component>}
 */
export const TITLE_LINE = Symbol('title line')
