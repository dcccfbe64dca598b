const transform = { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' };

const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: directories.map(
    directory => `<rootDir>/__tests__/${directory}/**/*.test.js`,
  ),
  setupFiles: ['<rootDir>/__tests__/support/seedPropertyTests.js'],
  transform,
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
});

module.exports = {
  testTimeout: 120000,
  projects: [
    createNodeProject('unit', [
      'domain',
      'repositories',
      'services',
      'project',
    ]),
    createNodeProject('cloud', ['cloud']),
    createNodeProject('native', ['native']),
  ],
};
