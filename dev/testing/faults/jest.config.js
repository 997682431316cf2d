// The failure-injection and mutation suites, which are too slow for `npm test`.
module.exports = {
  rootDir: '../../..',
  testMatch: ['<rootDir>/**/*.faults.test.js'],
  testTimeout: 180_000,
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};
