import { fireEvent, render, screen } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { AppState, Linking, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ok, PASSWORD } from '../../backend/test/support/clients';
import { eventually } from '../../backend/test/support/eventually';
import { plannedRace } from '../../backend/test/support/race-plan';
import { SharingCard } from '@/components/scouting/sharing-card';
import { signIn, signOut } from '@/services/sign-in/auth-service';
import { createQueryClient } from '@/services/query-cache';
import {
  startSharing,
  stopSharing,
  watchSharing,
} from '@/services/scouting/location-sharing';
import { LOCATION_TASK } from '@/services/scouting/location-source';
import '@/services/scouting/location-task';
import { useSharing } from '@/stores/scouting/scouting.store';
import { endSession, restoreSession, useSession } from '@/stores/session.store';
import { useToast } from '@/stores/toast.store';
import { useAppState } from './support/app-state';
import { device } from './support/device';
import { keychain } from './support/native/keychain';
import { gps } from './support/native/location';
import { runTask, tasks } from './support/native/tasks';
import { useRealApi } from './support/real-api';
import { press, shown } from './support/screen';

const api = useRealApi();
const moveApp = useAppState();
const realNow = Date.now;
let race, hugo, skipped, unwatch;

beforeEach(async () => {
  skipped = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + skipped);
  race = await plannedRace(api);
  hugo = await api.signIn(race.hugo);
  await signInAsLea();
});

afterEach(() => unwatch());

const task = () => tasks.get(LOCATION_TASK);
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
  expect(task().foregroundService.notificationTitle).toBe(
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
  expect(task()).toBeUndefined();
  await moveApp('active');
  await eventually(() => expect(task()).toBeDefined());
});

test('stopped, closed and opened again, it sends no position', async () => {
  await turnOn();
  const options = task();
  await systemDelivers(45.1);
  await turnOff();
  expect([task(), await seenByHugo()]).toEqual([undefined, []]);
  closeApp();
  // Systems have been known to bring a stopped task back.
  tasks.set(LOCATION_TASK, options);
  await systemDelivers(45.2);
  expect(task()).toBeUndefined();
  await reopenApp();
  await systemDelivers(45.3);
  expect([task(), await seenByHugo()]).toEqual([undefined, []]);
});

test('stopped offline, the last position goes once the server is reached', async () => {
  await turnOn();
  await systemDelivers(45.1);
  const { apiUrl } = device;
  device.apiUrl = 'http://127.0.0.1:0';
  await turnOff();
  expect([task(), await seenByHugo()]).toEqual([undefined, [45.1]]);
  closeApp();
  device.apiUrl = apiUrl;
  await reopenApp();
  await expectSeen([]);
});

test('without the background permission it shares while the app is open, also after a restart', async () => {
  gps.background = false;
  await turnOn();
  expect([task(), useSharing.getState().share.reach]).toEqual([
    undefined,
    'whileOpen',
  ]);
  closeApp();
  gps.watches.clear();
  await reopenApp();
  await eventually(() => expect(gps.watches.size).toBe(1));
  gps.tellWatchers(fixAt(45.1));
  await expectSeen([45.1]);
  await turnOff();
  expect(gps.watches.size).toBe(0);
});

test.each([
  ['without any permission', { foreground: false }],
  ["with the phone's location switched off", { enabled: false }],
])('%s it stays off, and says what to do', async (_, phone) => {
  Object.assign(gps, phone);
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
    expect(task()).toBeUndefined();
    closeApp();
    await signInAsLea();
    await expectSeen([]);
    expect(task()).toBeUndefined();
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
  expect([task(), await seenByHugo()]).toEqual([undefined, []]);
});

test('it stops when the website ends the race early', async () => {
  await turnOn();
  await race.resend(undefined, {
    endsAt: new Date(realNow() - 1_000).toISOString(),
  });
  await systemDelivers(45.1);
  expect(task()).toBeUndefined();
  expect(toast()).toMatch(/location sharing stopped/);
});

describe('after the system restarts its service', () => {
  beforeEach(turnOn);

  test('with no screen and a locked keychain, it waits, then goes on', async () => {
    await moveApp('background');
    closeApp();
    keychain.locked = true;
    await systemDelivers(45.1);
    expect([gps.service, await seenByHugo()]).toEqual([true, []]);
    keychain.locked = false;
    await systemDelivers(45.2);
    expect(await seenByHugo()).toEqual([45.2]);
  });

  test('a share that was stopped stays stopped, locked keychain or not', async () => {
    const options = task();
    await turnOff();
    closeApp();
    tasks.set(LOCATION_TASK, options);
    keychain.locked = true;
    await systemDelivers(45.1);
    keychain.locked = false;
    await systemDelivers(45.2);
    expect([task(), await seenByHugo()]).toEqual([undefined, []]);
  });

  // A stop just before a start can end the new service: both are the same Android component.
  test('opening the app starts it again, without stopping it first', async () => {
    closeApp();
    gps.service = false;
    await reopenApp();
    await eventually(() => expect(gps.service).toBe(true));
    expect(gps.stops).toBe(0);
  });

  test('a glance at the app, too short to start it, does not switch it off', async () => {
    closeApp();
    Object.assign(gps, { service: false, leaving: true });
    await reopenApp();
    await turnOn();
    expect(useSharing.getState().share).not.toBeNull();
    gps.leaving = false;
    await moveApp('active');
    await eventually(() => expect(gps.service).toBe(true));
  });

  test('with the background permission taken back, it shares only while open', async () => {
    gps.background = false;
    await moveApp('active');
    await eventually(() => expect(gps.watches.size).toBe(1));
    expect(task()).toBeUndefined();
  });
});

describe('the first time that the switch is turned on', () => {
  const EXPLANATION = /choose “Allow all the time”/;
  let system;
  afterEach(() => system.restore());

  async function switchOnIn(os) {
    system = jest.replaceProperty(Platform, 'OS', os);
    gps.background = false;
    render(
      <QueryClientProvider client={createQueryClient()}>
        <PaperProvider>
          <SharingCard plan={await race.plan()} teammates={[]} />
        </PaperProvider>
      </QueryClientProvider>,
    );
    fireEvent.press(await hint('Share my location'));
  }
  const hint = (text) =>
    screen.findByText(text, { includeHiddenElements: true });

  test('Android leaves for its settings only after an explanation and a yes', async () => {
    gps.allowsBackground = true;
    await switchOnIn('android');
    await shown(EXPLANATION);
    expect(gps.backgroundPrompts).toBe(0);
    await press('Continue');
    await hint(/even with the phone locked/);
    await eventually(() =>
      expect([gps.service, gps.watches.size]).toEqual([true, 0]),
    );
  });

  test('a no leaves it sharing while the app is open', async () => {
    await switchOnIn('android');
    await press('Only while open');
    await shown(EXPLANATION, 0);
    await hint(/Only while the app is open/);
    gps.tellWatchers(fixAt(45.1));
    await expectSeen([45.1]);
    expect([gps.backgroundPrompts, task()]).toEqual([0, undefined]);
  });

  test("once Android will not ask again, a yes opens the app's settings", async () => {
    gps.canAskAgain = false;
    await switchOnIn('android');
    await press('Continue');
    await eventually(() => expect(Linking.openSettings).toHaveBeenCalled());
    gps.background = true;
    await moveApp('active');
    await eventually(() => expect(gps.service).toBe(true));
  });

  test('an iPhone, whose prompt holds the reason, asks at once', async () => {
    gps.allowsBackground = true;
    await switchOnIn('ios');
    await hint(/even with the phone locked/);
    await shown(EXPLANATION, 0);
  });
});
