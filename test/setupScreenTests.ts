import { Platform } from 'react-native';

import './setupPropertyTests';

// The preset reports version 1000, for which React Navigation uses a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. FlashList renders only the rows that fit these measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

// Animations run on Jest's timers. The app's own time comes from the fake Clock service.
jest.useFakeTimers();
