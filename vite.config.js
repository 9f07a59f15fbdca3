import vue from '@vitejs/plugin-vue'
import { defineConfig } from 'vite'

const WEB_COMPONENTS = /[\\/](@ionic[\\/]core|ionicons)[\\/]components[\\/]/

export default defineConfig({
  plugins: [vue()],
  build: {
    // The native projects declare the same minimums.
    target: ['chrome111', 'safari16.4', 'ios16.4', 'firefox116'],
    rolldownOptions: {
      // Ionic does not say that its components are free of side effects, so all would ship.
      treeshake: { moduleSideEffects: [{ test: WEB_COMPONENTS, sideEffects: false }] },
    },
  },
  test: { include: ['tests/unit/**/*.test.js'] },
})
