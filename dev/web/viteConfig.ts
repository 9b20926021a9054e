import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

/** Libraries ship `.web.js` variants of their own files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Optional peers of the icon library, which are not installed. */
const external = ['@react-native-vector-icons/get-image', 'expo-font'];

/** Without this transform, animated styles never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\/app\/src\/.+\.tsx?$/,
      code: /react-native-(reanimated|worklets|gesture-handler)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: import.meta.dirname,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export const viteConfig: InlineConfig = {
  configFile: false,
  root: import.meta.dirname,
  cacheDir: join(import.meta.dirname, '../.cache/vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, external } },
  build: { rolldownOptions: { external } },
};
