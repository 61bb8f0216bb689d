const moduleNameMapper = {
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@(core|domain|application|infrastructure|presentation)/(.*)$': '<rootDir>/src/$1/$2',
};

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
    {
      displayName: 'emulator',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{rules,functions,sync}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/emulator-environment.ts'],
      moduleNameMapper,
    },
  ],
};
