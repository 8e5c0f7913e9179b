const [core] = require('../../jest.config').projects;

module.exports = {
  ...core,
  displayName: 'native',
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  maxWorkers: 1,
  testTimeout: 900_000,
};
