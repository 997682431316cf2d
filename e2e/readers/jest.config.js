module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/readers/*.test.js'],
  // LibreOffice creates its profile on the first conversion.
  testTimeout: 180_000,
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};
