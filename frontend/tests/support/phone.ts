// The parts of a phone that every test needs. A feature's tests fake their own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { setOnline } from '@/stores/connection.store';
import { device, zoneAt } from './device';
import './native';

setUpTests();
// No test measures speed, and a file's first one also compiles much of React Native.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 90_000 });
axios.defaults.adapter = 'http';
device.apiUrl = 'http://127.0.0.1:0';

// Jest's phone claims version 1000, which sends the navigator to the deprecated InteractionManager.
const [major, minor] = require('react-native/package.json')
  .version.split('.')
  .map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// Real replies and timers update the app outside `act`, as on a phone: tests wait for what they need.
beforeAll(
  () => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }),
);

// A failed query prints the screen's words, not thousands of lines of views.
jest.mock('@testing-library/react-native/build/helpers/format-element', () => {
  const wordsOf = (node) =>
    typeof node === 'string'
      ? node
      : [
          node.props.accessibilityLabel ?? node.props['aria-label'] ?? [],
          (node.children ?? []).flatMap(wordsOf),
        ].flat();
  return {
    ...jest.requireActual(
      '@testing-library/react-native/build/helpers/format-element',
    ),
    formatJson: (tree) =>
      `On screen: ${[...new Set([tree].flat().flatMap(wordsOf))].join(' | ')}`,
  };
});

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
  __esModule: true,
  default: () => null,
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

beforeEach(async () => {
  // At noon the day has a morning, and does not turn mid-test.
  Object.assign(device, { language: 'en', timeZone: zoneAt(12) });
  setOnline(true);
  device.keychain.clear();
  await AsyncStorage.clear();
});
