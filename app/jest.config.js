const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  maxWorkers: 2,
  // With a cold cache, the first test of a screen includes the transform of its modules.
  testTimeout: 180_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
    // Already CommonJS, and by far the largest file.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};
