const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify',
  'p-limit',
  'p-retry',
  'is-network-error',
  'yocto-queue',
];

const sharedOptions = {
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_PACKAGES.join('|')}))`],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    // For code that imports nothing from React Native. jest-expo stubs fetch, so HTTP tests also run here.
    { ...sharedOptions, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.node.test.ts'] },
  ],
};
