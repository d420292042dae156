import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { DeviceEventEmitter } from 'react-native';
import { clientFor, PASSWORD } from '../../backend/test/support/clients';
import { accountStorage } from '@/services/account-storage';
import {
  renewSessionIfDue,
  signIn,
  signOut,
} from '@/services/sign-in/auth-service';
import { http } from '@/services/http';
import { usePreferences } from '@/stores/preferences.store';
import {
  beginSession,
  onSessionEnd,
  restoreSession,
  useSession,
} from '@/stores/session.store';

import { device } from './support/device';
import { openApp, openAppAs } from './support/open-app';
import { system } from './support/native/notifications';
import { useRealApi } from './support/real-api';
import { flip } from './support/screen';

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

const api = useRealApi();
const spies = [];
const spyOn = (object, name) => {
  const spy = jest.spyOn(object, name);
  spies.push(spy);
  return spy;
};
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));
beforeEach(() => {
  useSession.setState({ status: 'signedOut' }, true);
  usePreferences.setState(usePreferences.getInitialState());
});

const signInAs = (id) =>
  signIn({ email: `${id}@example.com`, password: PASSWORD });
const session = () => useSession.getState().session;
const statusWith = async (token) =>
  (await clientFor(api.url, token).get('/today?timeZone=UTC')).status;
const tabsShown = () => screen.findByLabelText('Settings');
const dueForRenewal = () =>
  beginSession({ ...session(), renewAfter: '2020-01-01T00:00:00Z' });

async function fillForm(id) {
  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    `${id}@example.com`,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
}

/** The next reply reaches the app only after `meanwhile`. */
function delayNextReply(meanwhile) {
  const interceptor = http.interceptors.response.use(async (reply) => {
    http.interceptors.response.eject(interceptor);
    await meanwhile();
    return reply;
  });
}

describe('the form', () => {
  test('carries hints for a password manager, and two presses send one request', async () => {
    const post = spyOn(http, 'post');
    openApp();
    await fillForm(await api.website.user());
    expect(screen.getByLabelText('Email').props).toMatchObject({
      autoComplete: 'username',
      enterKeyHint: 'next',
    });
    expect(screen.getByLabelText('Password').props).toMatchObject({
      autoComplete: 'current-password',
      returnKeyType: 'go',
      secureTextEntry: true,
    });
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent.press(screen.getByText('Sign in'));
    await tabsShown();
    expect(post.mock.calls.map(([path]) => path)).toEqual(['/auth/login']);
    expect(JSON.parse(device.keychain.get('session'))).toEqual(session());
  });

  test('takes the room of the heading when the keyboard opens, and keeps what was typed', async () => {
    openApp();
    await fillForm('lea');
    const keyboard = { endCoordinates: { screenY: 300, height: 300 } };
    act(() => void DeviceEventEmitter.emit('keyboardWillShow', keyboard));
    expect(screen.queryByText('Event Photo Sales')).toBeNull();
    expect(screen.getByLabelText('Email').props.value).toBe('lea@example.com');
    act(() => void DeviceEventEmitter.emit('keyboardWillHide', keyboard));
    expect(screen.getByText('Event Photo Sales')).toBeTruthy();
  });
});

describe('a start', () => {
  test('keeps the splash screen, and shows no form, until the keychain answers', async () => {
    await signInAs(await api.website.user());
    let answer;
    spyOn(SecureStore, 'getItemAsync').mockReturnValueOnce(
      new Promise((resolve) => (answer = resolve)),
    );
    jest.mocked(SplashScreen.hide).mockClear();
    openApp();
    await act(async () => {});
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(screen.queryByText('Sign in')).toBeNull();
    answer(device.keychain.get('session'));
    await tabsShown();
    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  test('with a shut keychain says so, and finds the session once it opens', async () => {
    await signInAs(await api.website.user());
    const shut = spyOn(SecureStore, 'getItemAsync').mockRejectedValue(
      new Error('Locked'),
    );
    openApp();
    await screen.findByText(/couldn't read your saved session/);
    shut.mockRestore();
    await act(restoreSession);
    await tabsShown();
  });

  test('with a broken keychain still lets the user sign in', async () => {
    for (const name of ['getItemAsync', 'setItemAsync'])
      spyOn(SecureStore, name).mockRejectedValue(new Error('Broken'));
    openApp();
    await fillForm(await api.website.user());
    fireEvent.press(screen.getByText('Sign in'));
    await screen.findByText(/couldn't save your session/);
    await tabsShown();
  });

  test('that crashes while drawing offers a retry', async () => {
    spyOn(console, 'error').mockImplementation(() => {});
    const fault = jest
      .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
      .mockImplementation(() => {
        throw new Error('An engine fault');
      });
    await openAppAs(await api.website.user());
    await screen
      .findByText('Something went wrong')
      .finally(() => fault.mockRestore());
    fireEvent.press(screen.getByText('Try again'));
    await tabsShown();
  });
});

describe('a session', () => {
  test('is renewed once it is due', async () => {
    await signInAs(await api.website.user());
    const fresh = session();
    await renewSessionIfDue();
    expect(session()).toBe(fresh);
    await dueForRenewal();
    openApp();
    await waitFor(() =>
      expect(
        Date.parse(JSON.parse(device.keychain.get('session')).renewAfter),
      ).toBeGreaterThan(Date.now()),
    );
    expect(await statusWith(session().token)).toBe(200);
  });

  test('is not brought back by a renewal that lands after the sign-out', async () => {
    await signInAs(await api.website.user());
    await dueForRenewal();
    delayNextReply(signOut);
    await renewSessionIfDue();
    expect([session(), device.keychain.get('session')]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('leaves no reply and no queued edit to the next account, however slowly it ends', async () => {
    const [a, b] = [await api.website.user(), await api.website.user()];
    await signInAs(a);
    await accountStorage(a).setItem('uploadChoices', 'of A');
    let finish;
    const stop = onSessionEnd(
      () => new Promise((resolve) => (finish = resolve)),
    );
    const underWay = expect(http.get('/today?timeZone=UTC')).rejects.toThrow(
      'canceled',
    );
    const leaving = signOut();
    await signInAs(b);
    await accountStorage(b).setItem('uploadChoices', 'of B');
    finish();
    stop();
    await Promise.all([underWay, leaving]);
    expect(await accountStorage(a).getItem('uploadChoices')).toBeNull();
    expect(await accountStorage(b).getItem('uploadChoices')).toBe('of B');
    expect(session().user.id).toBe(b);
  });
});

test('a notification switch is kept, and says when the system refuses', async () => {
  system.permission = 'denied';
  await openAppAs(await api.website.user());
  fireEvent.press(await tabsShown());
  await flip('Bravos', false);
  expect(usePreferences.getState().notifications).toEqual({
    sale: true,
    request: true,
    bravo: false,
    online: true,
  });
  expect(screen.queryByText(/blocks the app’s notifications/)).toBeNull();
  await flip('Bravos');
  await screen.findByText(/blocks the app’s notifications/);
  expect(usePreferences.getState().notifications.bravo).toBe(true);
});
