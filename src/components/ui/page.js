/**
 * The app provides a component under this key, and the open screen shows it under its title.
 * @type {import('vue').InjectionKey<import('vue').Component>}
 */
export const TITLE_LINE = Symbol('title line')

/**
 * Whether the screen around a component is the open one. Ionic keeps those behind it alive.
 * @type {import('vue').InjectionKey<import('vue').Ref<boolean>>}
 */
export const IS_OPEN = Symbol('is open')
