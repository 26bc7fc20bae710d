import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** React Native libraries ship their browser code in `.web` files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Compiles Reanimated worklets, which Metro does through babel.config.js. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/,
      code: /['"]worklet['"]|useAnimated\w+\(|useDerivedValue\(/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

const dependencyOptions = {
  resolve: { extensions: EXTENSIONS },
  moduleTypes: { '.js': 'jsx' as const },
  // The icon library requires this Flow source optionally, for fonts that CSS loads here.
  external: ['@react-native/assets-registry/registry'],
  plugins: [workletsPlugin],
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  appType: 'mpa',
  publicDir: '../assets',
  cacheDir: '../build/vite',
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: dependencyOptions },
  // The Playwright tests run on a build, so they work beside a running dev server.
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: dependencyOptions,
  },
});
