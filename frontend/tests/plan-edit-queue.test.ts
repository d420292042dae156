import {
  addSpotEdit,
  moveSpotEdit,
  swapRoundsEdit,
  withEdits,
} from '@event-photo-sales/contract';
import { QueryClient } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import fc from 'fast-check';
import { ok, PASSWORD } from '../../backend/test/support/clients';
import { eventually } from '../../backend/test/support/eventually';
import {
  FIRST_DAY,
  placeAt,
  plannedRace,
  SECOND_DAY,
} from '../../backend/test/support/race-plan';
import { signIn, signOut } from '@/services/sign-in/auth-service';
import { http } from '@/services/http';
import { queueEdit, sendEditsInOrder } from '@/services/scouting/edit-queue';
import { planKey } from '@/services/scouting/scouting-service';
import { setOnline } from '@/stores/connection.store';
import {
  pendingEdits,
  usePendingEdits,
} from '@/stores/scouting/scouting.store';
import { endSession } from '@/stores/session.store';
import { useToast } from '@/stores/toast.store';
import { useRealApi } from './support/real-api';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

const api = useRealApi();
const wire = axios.getAdapter('http');
const cut = (config) =>
  Promise.reject(new AxiosError('No signal', AxiosError.ERR_NETWORK, config));
const signInAs = (userId) =>
  signIn({ email: `${userId}@example.com`, password: PASSWORD });
let race, client, stop;

/** Starts the queue as after a restart. */
function restart(userId = race.lea) {
  stop?.();
  usePendingEdits.setState({ edits: [] });
  stop = sendEditsInOrder(userId, client);
}
const shown = () =>
  withEdits(
    client.getQueryData(planKey(race.eventId)),
    usePendingEdits.getState().edits.map(({ edit }) => edit),
  );
const shownSpot = (id) => shown().spots.find((spot) => spot.id === id);
const edit = (change) => queueEdit(race.lea, race.eventId, change);
const move = (id, to) => edit(moveSpotEdit(shown(), shownSpot(id), to));
const drained = () =>
  eventually(async () => {
    setOnline(true);
    expect((await pendingEdits.read(race.lea)).edits).toEqual([]);
  });
const goOffline = () => void (http.defaults.adapter = cut);
const goOnline = () => void (http.defaults.adapter = wire);
const toast = () => useToast.getState().toast?.text;

beforeEach(async () => {
  goOnline();
  useToast.setState({ toast: null });
  race = await plannedRace(api);
  await signInAs(race.lea);
  client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  client.setQueryData(planKey(race.eventId), await race.plan());
  restart();
});
afterEach(() => stop());

test('whatever is lost and whenever the app restarts, each edit applies once and in order', async () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'toHugo', 'toLea', 'nextDay', 'firstDay'),
    restarts: fc.boolean(),
  });
  const luck = fc.constantFrom(
    'sent',
    'requestLost',
    'replyLost',
    'replyLostThenEdited',
  );
  let count = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 1, maxLength: 5 }),
      fc.array(luck, { maxLength: 5 }),
      async (steps, faults) => {
        const left = [...faults];
        const { day, assigneeId } = await race.spot('Bridge');
        // What the server should hold, had each edit been applied only when it first arrived.
        const bridge = { day, assigneeId };
        const arrived = new Map();
        let line = Promise.resolve();
        http.defaults.adapter = (config) => {
          const turn = line.then(async () => {
            const fault = left.shift() ?? 'sent';
            if (fault === 'requestLost') return cut(config);
            const reply = await wire(config);
            if (!arrived.has(config.url)) {
              const sent = JSON.parse(config.data);
              arrived.set(config.url, sent);
              bridge.day = sent.moves?.[0].day ?? bridge.day;
              bridge.assigneeId =
                sent.moves?.[0].assigneeId ?? bridge.assigneeId;
            }
            if (fault === 'replyLostThenEdited') {
              Object.assign(bridge, {
                day: bridge.day === FIRST_DAY ? SECOND_DAY : FIRST_DAY,
                assigneeId:
                  bridge.assigneeId === race.lea ? race.hugo : race.lea,
              });
              await ok(race.putSpot('Bridge', 2, bridge));
            }
            return fault === 'sent' ? reply : cut(config);
          });
          line = turn.catch(() => undefined);
          return turn;
        };

        const made = [];
        for (const { action, restarts } of steps) {
          const id = `spot-${count++}`;
          const to = {
            toHugo: { assigneeId: race.hugo },
            toLea: { assigneeId: race.lea },
            nextDay: { day: SECOND_DAY },
            firstDay: { day: FIRST_DAY },
          }[action];
          const spot = {
            id,
            name: id,
            ...placeAt(3),
            day: FIRST_DAY,
            assigneeId: race.lea,
          };
          made.push(
            to
              ? moveSpotEdit(shown(), shownSpot('bridge'), to)
              : addSpotEdit(shown(), spot),
          );
          await edit(made.at(-1));
          expect(shownSpot(to ? 'bridge' : id)).toMatchObject(to ?? spot);
          if (restarts) restart();
        }
        await drained();
        await line;
        expect([...arrived.values()]).toEqual(made);
        expect(await race.spot('Bridge')).toMatchObject(bridge);
        expect(toast() ?? '').not.toMatch(/undone/);
      },
    ),
    { numRuns: 20 },
  );
  expect(shown().spots).toHaveLength((await race.plan()).spots.length);
});

test('a failed send is tried again by itself', async () => {
  http.defaults.adapter = (config) => (goOnline(), cut(config));
  await move('bridge', { day: SECOND_DAY });
  await eventually(async () =>
    expect((await race.spot('Bridge')).day).toBe(SECOND_DAY),
  );
});

test("one's own edits in a row are no conflict; overwriting another's is", async () => {
  goOffline();
  await move('bridge', { assigneeId: race.hugo });
  await move('bridge', { assigneeId: race.lea });
  goOnline();
  await drained();
  expect(toast()).toBeUndefined();
  await ok(race.putSpot('Bridge', 2, { assigneeId: null }));
  await move('bridge', { assigneeId: race.hugo });
  await drained();
  expect(toast()).toBe(
    'Someone else also changed Bridge. Your change replaced theirs.',
  );
});

test('a queued swap keeps what a teammate changed meanwhile: the order, a name, a place', async () => {
  goOffline();
  const mine = { assigneeId: race.lea, day: FIRST_DAY };
  await edit(swapRoundsEdit(shown(), mine, { day: SECOND_DAY }));
  const changed = { order: 3, name: 'Old bridge', ...placeAt(3) };
  await ok(race.putSpot('Bridge', 3, changed));
  goOnline();
  await drained();
  expect(await race.spot('Old bridge')).toMatchObject({
    ...changed,
    day: SECOND_DAY,
  });
  expect(toast()).toBeUndefined();
});

test('a refused edit is undone with a message, and the next still goes', async () => {
  goOffline();
  await move('bridge', { assigneeId: race.hugo });
  await move('summit', { day: SECOND_DAY });
  await race.resend({ [race.lea]: 'organizer' });
  goOnline();
  await drained();
  expect(toast()).toMatch(/undone/);
  expect([shownSpot('bridge').assigneeId, shownSpot('summit').day]).toEqual([
    race.lea,
    SECOND_DAY,
  ]);
});

test.each([
  [
    'an expired session keeps its edits for the same user',
    () => endSession({ expired: true }),
    'lea',
    SECOND_DAY,
  ],
  ['the next account gets none of them', signOut, 'hugo', FIRST_DAY],
])('%s', async (_, end, next, day) => {
  goOffline();
  await move('bridge', { day: SECOND_DAY });
  stop();
  await end();
  goOnline();
  await signInAs(race[next]);
  expect(usePendingEdits.getState().edits).toHaveLength(next === 'lea' ? 1 : 0);
  restart(race[next]);
  await drained();
  expect((await race.spot('Bridge')).day).toBe(day);
});
