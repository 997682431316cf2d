const UI_DIRECTORIES = 'adapters,components,contexts,hooks,navigation,screens,widgets';
const NODE_DIRECTORIES = 'dev,exporters,models,plugins,services,storage,utils';

// Packages that publish JSX, Flow or ES modules, which Jest must transform.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{${UI_DIRECTORIES}}/**/*.test.js`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpReactNative.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // After many suites a worker holds gigabytes, and needs over the default 500 ms to free them.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      displayName: 'node',
      testMatch: [`<rootDir>/{${NODE_DIRECTORIES}}/**/*.test.js`],
      testPathIgnorePatterns: ['/node_modules/', '\\.faults\\.test\\.js$'],
      transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
