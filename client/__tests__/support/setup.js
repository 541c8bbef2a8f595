import 'react-native-gesture-handler/jestSetup';
import { unreachable } from './network';
import './immediateUpdates';

// No test reaches a real address, such as a developer's own server.
globalThis.fetch = unreachable;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
// The real icons load their font after the first render, outside any test's control.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
// jest-expo brings a mock of the old file API, which would win over the one in __mocks__.
jest.mock('expo-file-system', () => jest.requireActual('../../__mocks__/expo-file-system'));
// In development the WebView's page comes from Metro, whose address Jest does not have.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost:8081/' }),
}));
