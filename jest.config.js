const ignored = ['/node_modules/', '/dist/', '/.cache/'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns: ignored,
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['./test/setup.ts'],
      moduleNameMapper: {
        // The prebuilt copy was compiled without the worklets plugin, and logs an error under Jest.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [...ignored, '<rootDir>/server/', '<rootDir>/dev/server/'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
  ],
};
