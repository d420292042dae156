import { gps } from 'expo-location';
import { runTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { ok, PASSWORD } from '../../backend/test/support/clients';
import { eventually } from '../../backend/test/support/eventually';
import { plannedRace } from '../../backend/test/support/race-plan';
import { signIn, signOut } from '../src/services/auth-service';
import {
  startSharing,
  stopSharing,
  watchSharing,
} from '../src/services/scouting/location-sharing';
import { LOCATION_TASK } from '../src/services/scouting/location-source';
import '../src/services/scouting/location-task';
import { useSharing } from '../src/stores/scouting.store';
import {
  endSession,
  restoreSession,
  useSession,
} from '../src/stores/session.store';
import { useToast } from '../src/stores/toast.store';
import { device } from './support/device';
import { useRealApi } from './support/real-api';

const api = useRealApi();
const realNow = Date.now;
let race, hugo, skipped, unwatch;

beforeEach(async () => {
  Object.assign(gps, {
    foreground: true,
    background: true,
    task: undefined,
    watcher: undefined,
  });
  AppState.currentState = 'active';
  skipped = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + skipped);
  race = await plannedRace(api);
  hugo = await api.signIn(race.hugo);
  await signInAsLea();
});

afterEach(() => unwatch());

const toast = () => useToast.getState().toast.text;
const turnOn = async () => startSharing(race.lea, await race.plan());
const turnOff = () => stopSharing(race.lea);
const seenByHugo = async () =>
  (await ok(hugo.get(`/events/${race.eventId}/locations`))).locations.map(
    ({ lat }) => lat,
  );
const expectSeen = (lats) =>
  eventually(async () => expect(await seenByHugo()).toEqual(lats));

/** A fix, half a minute after the last. */
function fixAt(latitude) {
  skipped += 30_000;
  return { coords: { latitude, longitude: 6 }, timestamp: Date.now() };
}
const systemDelivers = (...latitudes) =>
  runTask(LOCATION_TASK, { locations: latitudes.map(fixAt) });

/** Only what the phone stored is left. */
function closeApp() {
  unwatch();
  useSession.setState({ status: 'unknown' }, true);
  useSharing.setState(useSharing.getInitialState(), true);
}
async function reopenApp() {
  await restoreSession();
  unwatch = watchSharing(race.lea);
}
async function signInAsLea() {
  await signIn({ email: `${race.lea}@example.com`, password: PASSWORD });
  await reopenApp();
}

test('turned on in front, it goes on with the phone locked and the app gone', async () => {
  await turnOn();
  expect(gps.task.options.foregroundService.notificationTitle).toBe(
    'Sharing your location',
  );
  AppState.currentState = 'background';
  await systemDelivers(45.1);
  expect(await seenByHugo()).toEqual([45.1]);
  closeApp();
  await systemDelivers(45.2, 45.3);
  expect(await seenByHugo()).toEqual([45.3]);
});

test("allowed from the system's settings page, it starts when the app is back in front", async () => {
  AppState.currentState = 'background';
  await turnOn();
  expect(gps.task).toBeUndefined();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await eventually(() => expect(gps.task).toBeDefined());
});

test('stopped, closed and opened again, it sends no position', async () => {
  await turnOn();
  const { task } = gps;
  await systemDelivers(45.1);
  await turnOff();
  expect([gps.task, await seenByHugo()]).toEqual([undefined, []]);
  closeApp();
  // Systems have been known to bring a stopped task back.
  gps.task = task;
  await systemDelivers(45.2);
  expect(gps.task).toBeUndefined();
  await reopenApp();
  await systemDelivers(45.3);
  expect([gps.task, await seenByHugo()]).toEqual([undefined, []]);
});

test('stopped offline, the last position goes once the server is reached', async () => {
  await turnOn();
  await systemDelivers(45.1);
  const { apiUrl } = device;
  device.apiUrl = 'http://127.0.0.1:0';
  await turnOff();
  expect([gps.task, await seenByHugo()]).toEqual([undefined, [45.1]]);
  closeApp();
  device.apiUrl = apiUrl;
  await reopenApp();
  await expectSeen([]);
});

test('without the background permission it shares while the app is open, also after a restart', async () => {
  gps.background = false;
  await turnOn();
  expect([gps.task, useSharing.getState().share.reach]).toEqual([
    undefined,
    'whileOpen',
  ]);
  closeApp();
  gps.watcher = undefined;
  await reopenApp();
  await eventually(() => gps.watcher(fixAt(45.1)));
  await expectSeen([45.1]);
  await turnOff();
  expect(gps.watcher).toBeUndefined();
});

test('without any permission it stays off, and says what to do', async () => {
  gps.foreground = false;
  await turnOn();
  expect(toast()).toMatch(/allow it for this app/);
  expect(useSharing.getState().share).toBeNull();
});

test.each([
  ['sign-out', signOut],
  ['an expired session', () => endSession({ expired: true })],
])(
  'it stops on %s, and signing in again does not restart it',
  async (_, end) => {
    await turnOn();
    await systemDelivers(45.1);
    await end();
    expect(gps.task).toBeUndefined();
    closeApp();
    await signInAsLea();
    await expectSeen([]);
    expect(gps.task).toBeUndefined();
  },
);

test("acceptance check 9: the phone stops sharing when the event's end time passes", async () => {
  await race.resend(undefined, {
    endsAt: new Date(realNow() + 3_600_000).toISOString(),
  });
  await turnOn();
  await systemDelivers(45.1);
  // Only the phone's clock moves: the API would still take a position.
  skipped += 3_600_000;
  closeApp();
  await systemDelivers(45.2);
  expect([gps.task, await seenByHugo()]).toEqual([undefined, []]);
});

test('it stops when the website ends the race early', async () => {
  await turnOn();
  await race.resend(undefined, {
    endsAt: new Date(realNow() - 1_000).toISOString(),
  });
  await systemDelivers(45.1);
  expect(gps.task).toBeUndefined();
  expect(toast()).toMatch(/location sharing stopped/);
});
