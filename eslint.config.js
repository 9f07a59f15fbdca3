import js from '@eslint/js'
import vue from 'eslint-plugin-vue'
import globals from 'globals'

/** The helpers that touch the outside. Every other helper is a pure rule. */
const EDGES = [
  'alphaVantage',
  'coinGecko',
  'copies',
  'database',
  'device',
  'recovery',
  'request',
  'sharing',
  'sources',
  'writePath',
]

const ban = (message, ...group) => ({ message, group })
const views = ban('Only the router imports a view.', '**/views/*', '**/router.js', '**/App.vue')
const components = ban('This layer imports no component.', '**/components/*')
const stores = ban('This layer imports no store.', '**/stores/*', 'pinia')
const outside = ban('Only an edge helper touches the device.', '@capacitor/*', '@ionic/storage')
const framework = ban('Helpers hold no Vue.', 'vue', 'vue-router', '@vueuse/*', '@ionic/vue*')
const edges = ban('A rule never imports an edge.', ...EDGES.map((name) => `./${name}.js`))
const feed = ban('The feed uses the other stores, never the reverse.', './feed.js')

const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
})

export default [
  { ignores: ['**/dist/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  ...vue.configs['flat/recommended-error'],
  {
    languageOptions: { globals: globals.browser },
    rules: {
      ...vue.configs['no-layout-rules'].rules,
      eqeqeq: 'error',
      'prefer-const': 'error',
    },
  },
  { ignores: ['src/**'], languageOptions: { globals: globals.node } },
  layer(['src/*.{js,vue}'], outside),
  layer(['src/views/**'], views, outside),
  layer(['src/components/**'], views, stores, outside),
  layer(['src/stores/**'], views, components, outside, feed),
  layer(['src/helpers/**'], views, components, stores, framework, outside, edges),
  layer([`src/helpers/{${EDGES}}.js`], views, components, stores, framework),
]
