import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {type Plugin, defineConfig} from 'vite';

/** `.web.js` selects the browser files that UI libraries ship themselves. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated finds the dependencies of an animation through the Worklets Babel plugin. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.(m?js|tsx?)$/,
      code: /['"](worklet|react-native-reanimated)['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
        retainLines: true,
      });
      return {code: result?.code ?? code, map: null};
    },
  },
} satisfies Plugin;

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };

  return {
    root: 'dev/preview',
    cacheDir: path.resolve('build/vite-cache'),
    logLevel: 'error',
    // Honours __esModule as Metro does. The slider is CommonJS with a default export.
    legacy: {inconsistentCjsInterop: true},
    define,
    plugins: [react(), workletsPlugin],
    resolve: {
      extensions: EXTENSIONS,
      alias: {
        'react-native': 'react-native-web',
        '@': path.resolve('src'),
        '@test': path.resolve('test'),
      },
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: {'.js': 'jsx'},
        transform: {define},
        plugins: [workletsPlugin],
      },
    },
    build: {
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    },
  };
});
