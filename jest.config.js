const moduleNameMapper = {
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@(core|domain|application|infrastructure|presentation)/(.*)$': '<rootDir>/src/$1/$2',
};

// Prefixes of the packages that publish ES modules, Flow, TypeScript or images.
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?firebase',
  '@lobehub/fluent-emoji-3d',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
  'toastify-react-native',
  'uuid',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper,
  };
}

module.exports = {
  // Jest has no per-project timeout, and a callable's cold start in the emulator takes seconds.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,functions/src,dev,tools}/**/*.test.ts'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'emulator',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{rules,functions,sync}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/emulator-environment.ts'],
      moduleNameMapper,
    },
  ],
};
