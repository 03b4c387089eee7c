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
