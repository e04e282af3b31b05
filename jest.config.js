const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  'react-error-boundary',
  '@?firebase/',
  'p-queue',
  'p-timeout',
  'uuid',
];

const sharedOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

module.exports = {
  globalSetup: '<rootDir>/test/support/jestGlobalSetup.js',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,functions/src}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/native/'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/support/nativeSetup.js'],
      testMatch: [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/src/adapters/native/**/*.test.ts',
      ],
    },
    {
      ...sharedOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'firebase',
      testMatch: ['<rootDir>/test/firebase/**/*.test.ts'],
    },
  ],
};
