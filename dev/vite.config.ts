import { defineConfig } from 'vite';
import { fromRoot, WEB_BUILD_DIR } from './paths';
import { workletsPlugin } from './workletsPlugin';

export default defineConfig({
  root: fromRoot('dev'),
  base: '/app/',
  logLevel: 'error',
  plugins: [workletsPlugin],
  define: { __DEV__: false, global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // Libraries ship their browser code as `.web` files. The project has none.
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  worker: { format: 'es' },
  build: {
    outDir: WEB_BUILD_DIR,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['dev/phone/index.html', 'dev/panel/index.html'].map(fromRoot),
      // react-native-qrcode-svg ships JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
    },
  },
});
