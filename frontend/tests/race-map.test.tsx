import { pointToTile } from '@mapbox/tilebelt';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { PaperProvider, Portal } from 'react-native-paper';
import { launchApi } from '../../backend/test/support/api-process';
import { PASSWORD, plainJpeg } from '../../backend/test/support/clients';
import {
  addLoop,
  ANNECY,
  GENEVA,
  OFFENBURG,
  startTileServer,
} from '../../backend/test/support/tile-server';
import { RaceMap } from '@/components/maps/race-map';
import { MAP_START_MS } from '@/hooks/maps/use-map-attempt';
import { signIn } from '@/services/sign-in/auth-service';
import '@/services/maps/tile-shelf-wipe';
import { createQueryClient, storedCacheOf } from '@/services/query-cache';
import { setOnline } from '@/stores/connection.store';
import { useSavedAreas } from '@/stores/maps/saved-area.store';
import { endSession } from '@/stores/session.store';
import { skyUnder } from '@/styles/map-colors';
import { lightTheme } from '@/styles/theme';
import { MAX_DOTS } from '@/utils/maps/visible-dots';
import { webViews } from './__mocks__/@expo/dom-webview';
import { camera } from './__mocks__/react-native-maps';
import { useAppState } from './support/app-state';
import { device } from './support/device';
import { disk } from './support/map-disk';
import { pressLabel } from './support/screen';

beforeEach(() => void Object.assign(webViews, { made: 0, load: true }));

jest.mock('expo-file-system', () => require('./support/map-disk'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const moveApp = useAppState();
let api, upstream, noNetwork, photo;

/** Any picture for the map, and no heights. */
const serveTile = (response) =>
  response.req.url.includes('BBOX')
    ? response.writeHead(404).end()
    : response.end(photo);

beforeAll(async () => {
  photo = await plainJpeg();
  upstream = await startTileServer();
  api = await launchApi(upstream.env);
  noNetwork = await startTileServer();
  noNetwork.answer = (response) => response.destroy();
});
beforeEach(() => {
  device.apiUrl = api.url;
  upstream.answer = serveTile;
  disk.full = false;
  Constants.expoConfig.extra.hasGoogleMapsKey = { ios: true };
});
afterAll(() => (upstream.stop(), noNetwork.stop(), api.stop()));

async function raceAt(place, degrees = 0.0002) {
  const { userId, eventId } = await api.race();
  await addLoop(api.website, eventId, place, degrees);
  await signIn({ email: `${userId}@example.com`, password: PASSWORD });
  const props = {
    eventId,
    courses: [{ id: 'loop', polyline: [place, [place[0] + 0.0002, place[1]]] }],
    markers: [
      {
        id: 'bridge',
        kind: 'spot',
        position: place,
        label: '1',
        color: 'red',
        accessibilityLabel: 'Bridge',
      },
    ],
    runners: [],
    lightAt: Date.parse('2026-06-13T19:00Z'),
    onPress: jest.fn(),
    onPressMarker: jest.fn(),
  };
  /** As after a restart: only what the phone stored is left. */
  function open(changes = {}) {
    useSavedAreas.setState({}, true);
    return render(
      <PaperProvider theme={lightTheme} settings={{ icon: () => null }}>
        <PersistQueryClientProvider
          client={createQueryClient()}
          persistOptions={storedCacheOf(userId)}
        >
          <NavigationContainer>
            <Portal.Host>
              <RaceMap {...props} {...changes} />
            </Portal.Host>
          </NavigationContainer>
        </PersistQueryClientProvider>
      </PaperProvider>,
    );
  }
  return { ...props, userId, open };
}

async function press(text) {
  const buttons = await screen.findAllByText(text);
  await act(async () => fireEvent.press(buttons.at(-1)));
}
const webView = async () => (await screen.findByTestId('web-view')).props;
async function tileMap() {
  const { page } = await webView();
  return { ...page.props, readSaved: (tile) => page.call('readSaved', tile) };
}

async function startSaving() {
  await screen.findByText(/IGN/);
  await pressLabel('Offline map');
  await screen.findByText(/About \d+ MB/);
  await press('Save the map');
}

test('after a restart in airplane mode, the saved tiles and the spots are drawn, until sign-out', async () => {
  const { open, userId } = await raceAt(ANNECY);
  const firstRun = open();
  await startSaving();
  await screen.findByText(/Saved on this device/);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`account/${userId}/queries`)).toContain(
      'IGN',
    ),
  );
  firstRun.unmount();

  device.apiUrl = noNetwork.url;
  setOnline(false);
  open();
  await screen.findByLabelText('Offline map: saved');
  const { readSaved, markers } = await tileMap();
  const [x, y, z] = pointToTile(ANNECY[1], ANNECY[0], 16);
  for (const layer of ['standard', 'aerial'])
    expect(await readSaved({ layer, z, x, y })).toBe(
      `data:;base64,${photo.toString('base64')}`,
    );
  expect(markers).toMatchObject([{ id: 'bridge' }]);
  expect(screen.queryByTestId('google-map')).toBeNull();

  await act(() => endSession());
  expect(disk.files.size).toBe(0);
});

test('a download that is cut short says why, resumes, and can be deleted', async () => {
  (await raceAt([48.11, -1.68])).open();
  disk.full = true;
  await startSaving();
  await screen.findByText(/Free some space/);

  disk.full = false;
  upstream.answer = (response) =>
    response.req.url.includes('ORTHO')
      ? response.writeHead(500).end()
      : serveTile(response);
  await press('Save the map');
  await screen.findByText(/could not be fetched/);
  await screen.findByText(/^\d\d% saved/);

  upstream.answer = serveTile;
  device.apiUrl = noNetwork.url;
  await press('Resume');
  await screen.findByText(/Waiting for a connection/);
  const kept = [...disk.files].filter(([path]) => path.includes('standard'));
  device.apiUrl = api.url;
  act(() => setOnline(true));
  await screen.findByText(/Saved on this device/);
  expect(kept.length).toBeGreaterThan(50);
  expect(kept.filter(([path, data]) => disk.files.get(path) !== data)).toEqual(
    [],
  );

  await press('Delete');
  await screen.findByText('Cancel');
  await press('Delete');
  await screen.findByText('Save the map');
  await waitFor(() => expect(disk.files.size).toBe(0));
});

test("outside France the map is Google's alone, tilted under that hour's sky, and cannot be saved", async () => {
  const { open, onPress, onPressMarker } = await raceAt(GENEVA);
  open();
  const map = await screen.findByTestId('google-map');
  expect(screen.queryByTestId('web-view')).toBeNull();
  await pressLabel('Bridge');
  expect(onPressMarker).toHaveBeenCalledWith('bridge');
  await map.props.onPress({
    nativeEvent: { coordinate: { latitude: 46.2, longitude: 6.1 } },
  });
  expect(onPress).toHaveBeenCalledWith([46.2, 6.1], expect.closeTo(6.6, 1));

  await press('3D');
  expect(map.props.mapType).toBe('satellite');
  expect(camera.pitch).toBe(60);
  expect(screen.UNSAFE_getByProps({ testID: 'sky' }).props.colors[1]).toContain(
    skyUnder(4).horizon,
  );

  await pressLabel('Offline map: not available here');
  expect(await screen.findByText(/cannot be saved/)).toBeTruthy();
});

test("a race that is mostly abroad has Google's map with a signal, and the saved tiles without", async () => {
  (await raceAt(OFFENBURG, 0.2)).open();
  await screen.findByText(/Only part of this map/);
  expect(screen.getByTestId('google-map')).toBeTruthy();
  expect(screen.queryByTestId('web-view')).toBeNull();
  await pressLabel('Offline map');
  await screen.findByText(/outside this map’s coverage/);
  await press('Save the map');
  await screen.findByText(/Saved on this device/);

  device.apiUrl = noNetwork.url;
  act(() => setOnline(false));
  const { readSaved } = await tileMap();
  expect(screen.queryByTestId('google-map')).toBeNull();
  const [x, y, z] = pointToTile(OFFENBURG[1], OFFENBURG[0], 16);
  expect(await readSaved({ layer: 'standard', z, x, y })).toBe(
    `data:;base64,${photo.toString('base64')}`,
  );
});

test("5,000 runners are a few views on Google's map, and a dot each once zoomed in", async () => {
  const runners = Array.from({ length: 5000 }, (_, index) => [
    46.1 + index / 25_000,
    6.14,
  ]);
  (await raceAt(GENEVA)).open({ runners });
  const map = await screen.findByTestId('google-map');
  async function dotsWithin(degrees) {
    await act(() =>
      map.props.onRegionChangeComplete({
        ...camera.center,
        latitudeDelta: degrees,
        longitudeDelta: degrees,
      }),
    );
    return screen
      .getAllByTestId('google-circle')
      .map(({ props }) => props.center.latitude);
  }
  const all = await dotsWithin(0.3);
  expect(all.length).toBeLessThanOrEqual(MAX_DOTS);
  expect(Math.max(...all) - Math.min(...all)).toBeCloseTo(0.2, 2);
  expect(await dotsWithin(0.00101)).toHaveLength(51);
});

test('without a Google key the app says so, and still draws the course and spots', async () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = { android: true };
  const { open, courses } = await raceAt(GENEVA);
  open();
  await screen.findByText(/no Google Maps key/);
  expect(screen.queryByTestId('google-map')).toBeNull();
  const { linesJson, markers } = await tileMap();
  expect(JSON.parse(linesJson)[0][0]).toEqual(courses[0].polyline[0]);
  expect(markers).toMatchObject([{ id: 'bridge' }]);
});

describe('when MapLibre fails', () => {
  const die = async (event = 'onRenderProcessGone') => {
    const view = await webView();
    await act(async () => view[event]({ nativeEvent: { didCrash: true } }));
  };

  test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'a 3D map whose web view dies (%s) says so, and offers the flat one',
    async (event) => {
      (await raceAt(ANNECY)).open();
      await screen.findByText(/IGN/);
      await press('3D');
      await die(event);
      await screen.findByText(/3D map could not be drawn/);
      await press('Show the flat map');
      expect(await tileMap()).toMatchObject({ view: 'standard' });
      expect(webViews.made).toBe(2);
    },
  );

  test('a flat map is made anew once, then is a fixed view, until the app is next opened', async () => {
    (await raceAt(ANNECY)).open();
    await screen.findByText(/IGN/);
    await die();
    await waitFor(() => expect(webViews.made).toBe(2));
    await die();
    await screen.findByText(/Fixed view.*IGN/);
    await moveApp('active');
    expect(await tileMap()).toMatchObject({ view: 'standard' });
  });

  test('a web view that never loads gives way to a fixed view, whose spots can be pressed', async () => {
    webViews.load = false;
    const { open, onPressMarker } = await raceAt(ANNECY);
    const real = setTimeout;
    globalThis.setTimeout = ((run, ms, ...rest) =>
      real(run, ms === MAP_START_MS ? 0 : ms, ...rest)) as never;
    open();
    await screen.findByText(/Fixed view/);
    await press('3D');
    await screen.findByText(/3D map could not be drawn/);
    globalThis.setTimeout = real;
    await press('Show the flat map');
    fireEvent(await screen.findByTestId('still-map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 400 } },
    });
    await pressLabel('Bridge');
    expect(onPressMarker).toHaveBeenCalledWith('bridge');
    expect(webViews.made).toBe(2);
  });
});
