// Where a library's native side does something that its JavaScript does not show.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { useKeys } from '@/hooks/use-keys';
import { claimAccountStorage } from '@/services/account-storage';
import { showAlert } from '@/services/live/notifier';
import { readStream } from '@/services/live/read-stream';
import { createQueryClient, storedCacheOf } from '@/services/query-cache';
import { system } from './support/native/notifications';

jest.unmock('expo/fetch');

/** What the native side does once the body is first read. */
let connection;
const { NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
Object.assign(NativeResponse.prototype, {
  status: 200,
  async startStreaming() {
    connection(this);
  },
});

describe('the live stream, on expo/fetch', () => {
  test('reads a message that is cut inside a character', async () => {
    const bytes = Buffer.from('event: sale\nid: 7\ndata: {"id":"é"}\n\n');
    connection = (response) => {
      for (const byte of bytes)
        response.emit('didReceiveResponseData', Uint8Array.of(byte));
      response.emit('didComplete');
    };
    const onMessage = jest.fn();
    await readStream(0, new AbortController(), { onMessage });
    expect(onMessage.mock.calls).toEqual([
      [{ type: 'sale', seq: 7, data: { id: 'é' } }],
    ]);
  });

  // iOS then sends no error, and the library has stopped listening to the signal.
  test('can be given up when the connection died between the headers and the first read', async () => {
    const abort = new AbortController();
    connection = (response) => {
      response.emit('readyForJSFinalization');
      abort.abort();
    };
    await expect(
      readStream(0, abort, { onMessage: jest.fn() }),
    ).rejects.toThrow('given up');
  });
});

describe('a notification', () => {
  const show = (quiet) => {
    system.permission = 'granted';
    return showAlert({ id: 'a', title: 'Sale', userId: 'lea', quiet } as never);
  };

  test('has its channel on an Android that never had to ask', async () => {
    await show(false);
    expect(system.channels).toEqual(['race-day']);
  });

  test("that only keeps count does not light an iPhone's screen", async () => {
    await show(false);
    await show(true);
    expect(system.shown.map(({ content }) => content)).toMatchObject([
      { sound: true, interruptionLevel: 'active' },
      { sound: false, interruptionLevel: 'passive' },
    ]);
  });
});

test("stored replies fit in one of Android's 2 MB rows, in any alphabet", async () => {
  await claimAccountStorage({ id: 'lea', isDemo: false } as never);
  const queryClient = createQueryClient();
  for (let page = 0; page < 14; page++)
    queryClient.setQueryData([page], '走'.repeat(100_000));
  await persistQueryClientSave({ queryClient, ...storedCacheOf('lea') });
  const bytes = Buffer.byteLength(
    await AsyncStorage.getItem('account/lea/queries'),
  );
  expect(bytes).toBeGreaterThan(1_000_000);
  expect(bytes).toBeLessThan(2_000_000);
});

test("Android's back button goes to what opened last, whatever was drawn last", () => {
  const android = jest.requireActual(
    'react-native/Libraries/Utilities/BackHandler.android',
  ).default;
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation(android.addEventListener);
  const closed = [];
  const open = (name) =>
    renderHook(() => useKeys({ Escape: () => closed.push(name) }));
  const [sheet, dialog] = [open('sheet'), open('dialog')];
  sheet.rerender({});
  DeviceEventEmitter.emit('hardwareBackPress');
  dialog.unmount();
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(closed).toEqual(['dialog', 'sheet']);
});
