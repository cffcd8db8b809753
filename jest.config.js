/** Dependencies that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'image-meta',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{acceptance,device}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(bench|dist)/'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run waits for Babel to transform the whole app.
  testTimeout: 120_000,
};
