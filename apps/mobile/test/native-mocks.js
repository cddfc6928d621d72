require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View };
});
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', decimalSeparator: '.', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York' }]),
}));
jest.mock('expo-secure-store', () => {
  const stored = new Map();
  return {
    getItemAsync: async (key) => stored.get(key) ?? null,
    setItemAsync: async (key, value) => void stored.set(key, value),
    deleteItemAsync: async (key) => void stored.delete(key),
  };
});
jest.mock('socket.io-client', () => ({ io: () => require('./fake-socket').fakeSocket }));

// Node has no XMLHttpRequest, and Expo's fetch is native. Both go through Node's own HTTP, which msw answers.
Object.assign(globalThis, require('./node-network'));

// Nothing is painted here, so what waits for a frame has none to wait for.
jest.mock('@/hooks/useAfterPaint', () => ({ useAfterPaint: (ready = true) => ready }));
