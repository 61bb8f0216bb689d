const moduleNameMapper = {
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@(core|domain|application|infrastructure|presentation)/(.*)$': '<rootDir>/src/$1/$2',
};

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,functions/src,dev,tools}/**/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
