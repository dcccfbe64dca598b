// Each layer may import only the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['services', 'firebase'],
  ['store', 'repositories'],
  ['domain'],
];

const restrictImports = directories => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: directories.flatMap(directory => [
        `./${directory}/*`,
        `**/../${directory}/*`,
      ]),
    },
  ],
});

const ENTRY_ONLY_DIRECTORIES = ['dev', 'platform/native'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  globals: { performance: 'readonly' },
  ignorePatterns: [
    'dist/',
    'test-results/',
    'vendor/',
    'Pods/',
    'build/',
    '!.*.js',
  ],
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    ...LAYERS.map((directories, layerIndex) => ({
      files: directories.map(directory => `${directory}/**`),
      rules: restrictImports([
        ...LAYERS.slice(0, layerIndex).flat(),
        ...ENTRY_ONLY_DIRECTORIES,
      ]),
    })),
    {
      files: ['./App.js', './createRuntime.js'],
      rules: restrictImports(ENTRY_ONLY_DIRECTORIES),
    },
    { files: ['./index.js', 'platform/**'], rules: restrictImports(['dev']) },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['dev/**', '__tests__/**'],
      env: { browser: true, node: true },
    },
  ],
};
