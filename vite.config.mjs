import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const APP_SOURCE = /^(?!.*\/node_modules\/)[^\0]*\.js$/;
const GESTURE_LIBRARIES =
  /node_modules\/react-native-(gesture-handler|reorderable-list)\/.*\.js$/;

// Libraries ship their own browser builds as .web.js files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const alias = [{ find: /^react-native$/, replacement: 'react-native-web' }];
const moduleTypes = { '.js': 'jsx' };

// The browser parses separate chunks in parallel, off the main thread.
const LIBRARY_CHUNKS = [
  'react-dom',
  'react-native-web',
  '@react-native-vector-icons/common',
  'react-native-reanimated',
  'react-native-gesture-handler',
];

const transformWithBabel = pathPattern => ({
  name: 'jsx-and-worklets',
  enforce: 'pre',
  transform: {
    filter: { id: pathPattern },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  },
});

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: 'dev',
    cacheDir: '../node_modules/.vite',
    clearScreen: false,
    define,
    resolve: { alias, extensions },
    plugins: [
      transformWithBabel(APP_SOURCE),
      transformWithBabel(GESTURE_LIBRARIES),
    ],
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [transformWithBabel(GESTURE_LIBRARIES)],
      },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    build: {
      outDir: '../dist/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: {
        moduleTypes,
        output: {
          codeSplitting: {
            groups: [
              ...LIBRARY_CHUNKS.map(name => ({
                name,
                test: `node_modules/${name}/`,
              })),
              { name: 'start', tags: ['$initial'] },
            ],
          },
        },
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
