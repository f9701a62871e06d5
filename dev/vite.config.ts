import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { fromRoot, WEB_BUILD_DIR } from './paths';

// Without this, drag-to-reorder and the carousel silently do nothing.
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /from ['"]react-native-(reanimated|gesture-handler)['"]/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig({
  root: fromRoot('dev'),
  base: '/app/',
  logLevel: 'error',
  plugins: [worklets],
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
