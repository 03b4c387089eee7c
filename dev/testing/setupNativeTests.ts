import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// The package's CommonJS build throws on import. Metro loads this source entry point.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./FakeModal').FakeModal,
}));

// react-native-modal and react-native-draggable-flatlist still use InteractionManager.
const logWarning = console.warn;
console.warn = (...messageParts) => {
  if (!String(messageParts[0]).startsWith('InteractionManager has been deprecated'))
    logWarning(...messageParts);
};

// The preset reports version 1000.0.0, for which Paper enables animations that React Native rejects.
const { Platform, ReactNativeVersion } = jest.requireActual('react-native');
Platform.constants.reactNativeVersion = ReactNativeVersion;

// React's development build captures a stack trace for each element, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 10;

// The preset wraps Date.now in a mock function, which would record every call from React's scheduler.
performance.now = Date.now;
