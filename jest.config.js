module.exports = {
  projects: ['<rootDir>/contract', '<rootDir>/backend', '<rootDir>/frontend'],
  globalSetup: '<rootDir>/backend/test/support/global-setup.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
