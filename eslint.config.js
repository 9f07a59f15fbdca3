import js from '@eslint/js'
import vue from 'eslint-plugin-vue'
import globals from 'globals'

const ban = (message, ...group) => ({ message, group })
const views = ban('Only the router imports a view.', '**/views/*', '**/router.js', '**/App.vue')
const components = ban('This layer imports no component.', '**/components/**')
const stores = ban('This layer imports no store.', '**/stores/*', 'pinia')
const outside = ban(
  'Only an edge helper touches the device.',
  '@capacitor/*',
  '@ionic/storage',
  'idb',
)
const framework = ban('Helpers hold no Vue.', 'vue', 'vue-router', '@vueuse/*', '@ionic/vue*')
const edges = ban('A rule never imports an edge.', '**/edge/**')
const otherStores = ban('The other stores use this one, never the reverse.', './*', '**/stores/*')
const subjects = {
  message: 'A shared part knows no subject.',
  regex: '(^\\.\\.|/components)/(asset|plan|cycle|feed|storage|help)/',
}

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
  // These run in browsers that are too old for the app.
  { files: ['public/*.js'], languageOptions: { ecmaVersion: 5, sourceType: 'script' } },
  layer(['src/*.{js,vue}'], outside),
  layer(['src/{views,components}/**'], views, outside),
  layer(['src/components/{ui,form,composables}/**'], views, outside, stores, subjects),
  layer(['src/stores/**'], views, components, outside),
  layer(['src/stores/{journal,settings}.js'], views, components, outside, otherStores),
  layer(['src/helpers/**'], views, components, stores, framework, outside, edges),
  layer(['src/helpers/edge/**'], views, components, stores, framework),
]
