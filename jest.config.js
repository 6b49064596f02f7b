const node = (displayName, extra) => ({
  displayName,
  testEnvironment: 'node',
  roots: [`<rootDir>/test/${displayName}`],
  ...extra,
});

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [node('unit'), phone('ios'), phone('android'), node('server')],
};
