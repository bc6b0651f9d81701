const { availableParallelism } = require('node:os');

// A zone with daylight saving time and a large UTC offset exposes date errors that UTC hides.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'tinybase',
  'suncalc',
  'd3-',
  'internmap',
];

function createProject(displayName, platform, overrides) {
  return {
    displayName,
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    ...overrides,
  };
}

function createPhoneProject(platform) {
  return createProject(platform, platform, {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
  });
}

module.exports = {
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: Math.min(availableParallelism(), 8),
  // The first test of a run also transforms React Native.
  testTimeout: 120_000,
  projects: [
    createProject('unit', 'ios', {
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/unit-setup.ts'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
