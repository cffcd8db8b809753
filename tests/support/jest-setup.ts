import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library swaps in Reanimated's mock, which lacks hooks that the reorderable list calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Without measurements, FlashList renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// @exodus/bytes takes Node's Buffer as proof that TextDecoder is native, but Expo's decodes only UTF-8. Loading it
// without Buffer, as on a phone, selects the decoders that ship.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
