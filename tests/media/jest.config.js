const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'functions'),
  displayName: 'media',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/media/**/*.test.ts'],
  testTimeout,
  maxWorkers: 1,
};
