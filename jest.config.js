const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // Metro reads these packages' source. Their published builds lack the worklet transform.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

const PLATFORM_TESTS = [
  '<rootDir>/test/acceptance.test.ts',
  '<rootDir>/test/screens/lock.test.ts',
  '<rootDir>/test/screens/planEditor.test.ts',
  '<rootDir>/src/services/*.test.ts?(x)',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/{src,test,dev}/**/*.test.ts?(x)']),
    createProject('android', PLATFORM_TESTS),
  ],
};
