require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...mock,
    useReducedMotion: () => false,
    // The library's mock returns a new value on each render, unlike the library.
    useSharedValue: (value) => require('react').useState(mock.useSharedValue(value))[0],
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Metro resolves the source, whose gesture callbacks Babel turns into worklets; Jest would not.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('socket.io-client', () => ({ io: require('./fakeSocket').createSocket }));

// Jest has no layout, so FlashList is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 72 }),
  };
});

// Hermes lacks these, so the tests run without them too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
