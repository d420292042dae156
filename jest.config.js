module.exports = {
  projects: ['<rootDir>/contract', '<rootDir>/backend', '<rootDir>/frontend'],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
