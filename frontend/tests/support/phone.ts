// The parts of a phone that every test needs. A feature's tests fake their own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { setUpTests } from 'react-native-reanimated';
import { device } from './device';

setUpTests();
configure({ asyncUtilTimeout: 30_000 });
axios.defaults.adapter = 'http';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-vector-icons/material-design-icons', () => ({
  MaterialDesignIcons: () => null,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: size(900),
    measureFirstChildLayout: size(900),
    measureItemLayout: size(80),
  };
});
jest.mock('expo-localization', () => {
  const { device } = require('./device');
  const getLocales = () => [{ languageCode: device.language }];
  return {
    getLocales,
    useLocales: getLocales,
    getCalendars: () => [{ timeZone: device.timeZone }],
  };
});
jest.mock('expo-secure-store', () => {
  const { keychain } = require('./device').device;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('../../src/services/api-address', () => ({
  apiUrl: (path = '') => require('./device').device.apiUrl + path,
}));

beforeEach(async () => {
  Object.assign(device, { language: 'en', timeZone: 'Europe/Paris' });
  device.keychain.clear();
  await AsyncStorage.clear();
});
