require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-worklets', () => {
  const mock = require('react-native-worklets/lib/module/mock');
  // The mock's frames take 0 ms, so an animation never lets fake timers advance.
  global.requestAnimationFrame = callback =>
    setTimeout(() => callback(performance.now()), 16);
  return mock;
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// React Native's mock reports 200% text, which would select only the stacked layouts.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE, screen: PHONE });

// Rendering the whole app on a busy machine can take longer than the default second.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15000 });

// The app's services update it from real timers, which `act` cannot enclose.
// Tests wait for what they expect with `findBy…` and `waitFor` instead.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
