module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/*.test.js'],
  globalSetup: '<rootDir>/test/e2e/startPreview.js',
  globalTeardown: '<rootDir>/test/e2e/stopPreview.js',
  testTimeout: 120000,
};
