/** Packages that ship untranspiled or as ES modules only. Each item is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@bacons',
  '@exodus',
  '@gorhom',
  '@peculiar',
  '@react-navigation',
  '@shopify/flash-list',
  'asn1js',
  'color',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const sharedSettings = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/functions'],
  modulePathIgnorePatterns: ['/dist/', '<rootDir>/functions/lib/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const nodeSettings = {
  ...sharedSettings,
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeSettings,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.(emulator|release|ios|android).test.ts'],
    },
    { ...nodeSettings, displayName: 'emulator', testMatch: ['**/*.emulator.test.ts'] },
    { ...nodeSettings, displayName: 'release', testMatch: ['**/*.release.test.ts'] },
    // Acceptance checks run on both platforms; other screen tests on iOS, unless named otherwise.
    createPlatformProject('ios', ['**/*.test.tsx', '**/*.ios.test.ts', '!**/*.android.test.tsx']),
    createPlatformProject('android', ['**/acceptance/*.test.tsx', '**/*.android.test.ts?(x)']),
  ],
};
