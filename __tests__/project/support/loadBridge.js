/** Loads a module of platform/native against `reactNative`, a mock of that package's exports. */
export const loadBridge = (moduleName, reactNative) => {
  jest.resetModules();
  jest.doMock('react-native', () => reactNative);
  return require(`../../../platform/native/${moduleName}`);
};
