jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// With fake timers, a query's timeout counts fake milliseconds, and each poll advances the clock.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 60_000 });
