// A zone behind UTC exposes code that derives a calendar day from a UTC timestamp.
process.env.TZ = 'America/New_York';

const PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'reanimated-color-picker',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

// Parts of those packages that are published as plain CommonJS.
const PRECOMPILED_FILE_PATTERNS = [
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/react-native-(paper|screens|svg)/lib/commonjs/.+[.]js$',
];

const sharedOptions = { roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'], clearMocks: true };

function createNativeProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupNativeTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`,
      ...PRECOMPILED_FILE_PATTERNS,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/services/native/**'],
    },
    createNativeProject('ios', ['**/*.test.tsx', '**/services/native/*.test.ts', '!**/*.android.test.tsx']),
    createNativeProject('android', [
      '**/tests/acceptance*.test.tsx',
      '**/services/native/*.test.ts?(x)',
      '**/*.android.test.tsx',
    ]),
  ],
};
