/** Importing this module lets Jest render the app's screens. */
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders no row before it has measured itself, and its own Jest setup does not load.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The package throws at import without its native module.
jest.mock('expo-key-event', () => ({
  useKeyEventListener: jest.fn(() => ({ startListening: jest.fn(), stopListening: jest.fn() })),
}));
