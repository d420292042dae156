import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { screen } from '@testing-library/react-native';
import { PASSWORD } from '../../backend/test/support/clients';
import { logErrors } from '@/services/error-log';
import {
  onErrorReport,
  reported,
  reportError,
} from '@/services/error-reporter';
import { http } from '@/services/http';
import { readStream } from '@/services/live/read-stream';
import { createQueryClient, storedCacheOf } from '@/services/query-cache';
import { signIn } from '@/services/sign-in/auth-service';
import { useSession } from '@/stores/session.store';
import { device } from './support/device';
import { openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';

const api = useRealApi({ RUN_JOBS: 'false' });
let reports, stop;
beforeEach(() => {
  reports = [];
  stop = onErrorReport((report) => reports.push(report));
});
afterEach(() => stop());

const signInAnew = async () =>
  signIn({
    email: `${await api.website.user()}@example.com`,
    password: PASSWORD,
  });
const kinds = () => reports.map(({ during, expected }) => [during, expected]);

test('offline, cancelled and refused are expected, and a bug is a fault', async () => {
  await signInAnew();
  await http.get('/events/none').catch(reported('refused'));
  const abort = new AbortController();
  abort.abort();
  await http
    .get('/health', { signal: abort.signal })
    .catch(reported('cancelled'));
  device.apiUrl = 'http://127.0.0.1:0';
  await http.get('/health').catch(reported('offline'));
  await readStream(0, new AbortController(), {}).catch(reported('stream'));
  reportError(new TypeError('x is undefined'), 'bug');
  reportError(undefined, 'nothing');
  expect(kinds()).toEqual([
    ['refused', true],
    ['cancelled', true],
    ['offline', true],
    ['stream', true],
    ['bug', false],
    ['nothing', false],
  ]);
});

test('no report holds a token, a password or a signature', async () => {
  await signInAnew();
  const { token } = useSession.getState().session;
  const password = 'my horse battery';
  await signIn({ email: 'a@example.com', password }).catch(reported('sign-in'));
  for (const text of [
    `Bad header: Bearer ${token}`,
    `Cannot store ${token} here`,
    `Cannot send ${JSON.stringify({ password })}`,
    'Cannot load https://example.com/tile?z=1&signature=s3cret',
  ])
    for (const error of [text, new Error(text)]) reportError(error, 'test');
  expect(reports).toHaveLength(9);
  for (const secret of [token.split('.').at(-1), 'battery', 's3cret'])
    expect(JSON.stringify(reports)).not.toContain(secret);
  expect(reports[3].message).toMatch(/^Cannot store .* here$/);
});

test('a failed query, a failed mutation and unreadable stored replies are each told once', async () => {
  const queryClient = createQueryClient();
  const fail = () => Promise.reject(new Error('Broken'));
  await queryClient
    .fetchQuery({ queryKey: ['plan', 'race'], queryFn: fail })
    .catch(reported('again'));
  await queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: fail })
    .execute()
    .catch(reported('again'));
  await AsyncStorage.setItem('account/lea/queries', '{"cut');
  await persistQueryClientRestore({ queryClient, ...storedCacheOf('lea') });
  expect(kinds()).toEqual([
    ['Reading plan', false],
    ['An action', false],
    ['Restoring replies', false],
  ]);
});

test("a phone's unhandled rejection is logged as an error, and an expected failure is not", () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  const stopLog = logErrors();
  delete globalThis.HermesInternal;
  const [error, debug] = ['error', 'debug'].map((level) =>
    jest.spyOn(console, level).mockImplementation(() => {}),
  );
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(
    1,
    new Error('Lost'),
  );
  reportError('No motor', 'Haptics', { expected: true });
  stopLog();
  expect(error.mock.calls).toEqual([
    [expect.stringMatching(/^Unhandled rejection: Lost/)],
  ]);
  expect(debug.mock.calls).toEqual([['Haptics: No motor']]);
  [error, debug].forEach((spy) => spy.mockRestore());
});

test('a screen that crashes is a fault', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest
      .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
      .mockImplementation(() => {
        throw new Error('An engine fault');
      }),
  ];
  await openAppAs(await api.website.user());
  await screen
    .findByText('Something went wrong')
    .finally(() => spies.forEach((spy) => spy.mockRestore()));
  expect(kinds()).toContainEqual(['Drawing a screen', false]);
});
