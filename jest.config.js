const transform = { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' };

const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: directories.map(
    directory => `<rootDir>/__tests__/${directory}/**/*.test.js`,
  ),
  setupFiles: ['<rootDir>/__tests__/support/seedPropertyTests.js'],
  transform,
  transformIgnorePatterns: ['node_modules/(?!(uuid|@exodus/bytes)/)'],
});

module.exports = {
  testTimeout: 400000,
  projects: [
    createNodeProject('unit', [
      'domain',
      'repositories',
      'services',
      'project',
    ]),
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform,
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|uuid/|@exodus/bytes/))',
      ],
    },
    createNodeProject('cloud', ['cloud']),
    createNodeProject('native', ['native']),
  ],
};
