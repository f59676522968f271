const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/afterEach.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // The preset's list, and the packages that ship as ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@noble|entities|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
