import { DAY_MS, MINUTE_MS, toInstant } from '@event-photo-sales/contract';
import {
  act,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PASSWORD } from '../../backend/test/support/clients';
import { App } from '@/app';
import { PushChannelContext } from '@/hooks/live/use-live-updates';
import { navigationRef } from '@/navigation/routes';
import { signIn, signOut } from '@/services/sign-in/auth-service';
import { createScriptedChannel } from '@/services/live/scripted-channel';
import { usePreferences } from '@/stores/preferences.store';
import { device } from './support/device';
import { openApp } from './support/open-app';
import { flip, pressLabel } from './support/screen';
import { liveRow } from './support/simulated-api';
import { total, useLiveApp } from './support/live-app';
import { system } from './support/native/notifications';
import { runTask, tasks } from './support/native/tasks';

const { api, liveRace } = useLiveApp();

const titles = () => system.shown.map(({ content }) => content.title);
const alerted = (...expected) =>
  waitFor(() => expect(titles()).toEqual(expected));
const routed = (route) =>
  waitFor(() =>
    expect(
      navigationRef.isReady() && navigationRef.getCurrentRoute(),
    ).toMatchObject(route),
  );
const tap = (request) => act(async () => system.tap(request));

describe('on the scripted channel', () => {
  /** The day already holds 20.62. What is put in `script` is then played. */
  async function openScripted() {
    const { userId, eventId, photoId } = await api.race();
    await api.website.order(eventId, [photoId], {
      createdAt: toInstant(Date.now() - MINUTE_MS),
    });
    await signIn({ email: `${userId}@example.com`, password: PASSWORD });
    const script = [];
    render(
      <PushChannelContext value={() => createScriptedChannel(script, 20)}>
        <App />
      </PushChannelContext>,
    );
    await total('€20.62');
    // The API knows nothing of the script: the app's refresh at each minute would undo it.
    device.apiUrl = 'http://127.0.0.1:0';
    return script;
  }
  const push = (type, seq) => ({
    type,
    seq: 1e9 + seq,
    data: liveRow(type, `row-${seq}`, 1249, Date.now()),
  });

  test('acceptance check 2: a pushed order raises the total by its net and tops the feed, once however often it comes', async () => {
    const script = await openScripted();
    const sale = push('sale', 1);
    script.push(sale, sale);
    await alerted('New sale: €12.49');
    await total('€33.11');
    // The list recycles its cells, so their order in the tree is not their order on screen.
    const topOf = (node) =>
      StyleSheet.flatten(node.props.style)?.top ?? topOf(node.parent);
    // The list draws its rows some frames after the total.
    await waitFor(() => {
      const rows = screen
        .getAllByTestId('money-row')
        .sort((a, b) => topOf(a) - topOf(b));
      expect(rows.length).toBe(2);
      expect(within(rows[0]).getByText('+€12.49')).toBeTruthy();
    });
  });

  test('acceptance check 11: with sale alerts off, a sale shows no notification, and still counts', async () => {
    const script = await openScripted();
    await pressLabel('Settings');
    await flip('Sales', false);
    await pressLabel('Today');
    script.push(push('sale', 1), push('bravo', 2));
    await alerted('New bravo');
    await total('€33.11');
  });

  test('a burst of sales is one notification, and its tail updates it quietly', async () => {
    const script = await openScripted();
    script.push(...[1, 2, 3].map((seq) => push('sale', seq)));
    await waitFor(() => expect(titles().at(-1)).toBe('3 new sales: €37.47'));
    script.push(push('sale', 4));
    await waitFor(() => expect(titles().at(-1)).toBe('4 new sales: €49.96'));
    expect(system.tray.size).toBe(1);
    expect(system.shown.filter(({ content }) => content.sound)).toHaveLength(1);
  });
});

describe('on the real stream', () => {
  test('an order delivered twice raises one alert, asked for then, and a tap opens the order', async () => {
    const { sell } = await liveRace();
    expect(system.prompts).toBe(0);
    await sell({ createdAt: toInstant(Date.now() - DAY_MS), gross: '99.00' });
    const fields = { id: 'sent-twice', createdAt: toInstant(Date.now()) };
    await sell(fields);
    await sell(fields);
    await alerted('New sale: €12.49');
    await total('€12.49');
    expect(system.prompts).toBe(1);

    await pressLabel('Settings');
    await tap(system.shown[0]);
    await routed({
      name: 'Today',
      params: { orderId: 'sent-twice' },
    });
    await api.website.refund('sent-twice', '2.49');
    await waitFor(() =>
      expect(
        screen.getByTestId('net-today', { includeHiddenElements: true }),
      ).toHaveAccessibleName('€10.00'),
    );
  });

  test('a new install on Android 13 that turns on sale alerts gets the prompt', async () => {
    usePreferences.setState(({ notifications }) => ({
      notifications: { ...notifications, sale: false },
    }));
    await liveRace();
    await pressLabel('Settings');
    await flip('Sales');
    await waitFor(() => expect(system.prompts).toBe(1));
  });

  test('a tap that starts the app opens its request, in the language of the phone', async () => {
    const { eventId, photoId } = await liveRace();
    device.language = 'fr';
    const requestId = await api.website.request(eventId, photoId);
    await alerted('Nouvelle demande');
    screen.unmount();
    await tap(system.shown[0]);
    openApp();
    await routed({ name: 'Requests', params: { requestId } });
  });

  test('the background task gives one summary of what was missed, and no alert comes twice', async () => {
    const { sell, photoId, eventId } = await liveRace();
    await sell();
    await alerted('New sale: €12.49');
    screen.unmount();
    await Promise.all([
      sell(),
      sell(),
      api.website.bravo(photoId),
      api.website.request(eventId, photoId),
    ]);
    await sell({ createdAt: toInstant(Date.now() - DAY_MS) });
    usePreferences.setState(({ notifications }) => ({
      notifications: { ...notifications, request: false },
    }));

    const [task] = tasks.keys();
    await runTask(task);
    await runTask(task);
    expect(system.shown.slice(1)).toMatchObject([
      {
        content: {
          title: 'While you were away',
          body: '2 new sales: €24.98 · New bravo',
        },
      },
    ]);
    openApp();
    await screen.findByText('Live');
    await api.website.bravo(photoId);
    await alerted('New sale: €12.49', 'While you were away', 'New bravo');
  });

  test('a sign-out clears the alerts, and the next account hears nothing of the last', async () => {
    const { sell, photoId } = await liveRace();
    const next = await api.race();
    await api.website.bravo(photoId);
    await alerted('New bravo');
    await sell();
    await act(signOut);
    const [first] = system.shown.splice(0);
    expect([system.tray.size, tasks.size]).toEqual([0, 0]);

    await act(() =>
      signIn({ email: `${next.userId}@example.com`, password: PASSWORD }),
    );
    await screen.findByText('Live');
    await tap(first);
    await sell();
    await api.website.request(next.eventId, next.photoId);
    await alerted('New request');
    await total('€0.00');
  });
});
