import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { ok } from '../../backend/test/support/clients';
import { shareAsImage } from '@/services/events/image-sharing';
import { useAppState } from './support/app-state';
import './support/narrow-window';
import { openAppAs } from './support/open-app';
import { backlight } from './support/native/brightness';
import { useRealApi } from './support/real-api';
import { press, pressLabel, shown } from './support/screen';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => '/tmp/season.png',
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const api = useRealApi();
const moveApp = useAppState();
const brightnessBecomes = (level) =>
  waitFor(() => expect(backlight.level).toBe(level));

async function openEvents(userId) {
  await openAppAs(userId);
  await pressLabel('Events');
}

async function openRace() {
  const race = await api.race();
  await api.website.order(race.eventId, [race.photoId]);
  await openEvents(race.userId);
  await press(/Trail des Crêtes/);
  return race;
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 1: a user with no events sees an empty state and a lifetime total of 0', async () => {
  await openEvents(await api.website.user());
  expect(await screen.findByText('No events yet')).toBeTruthy();
  await waitFor(() =>
    within(screen.getByTestId('lifetime')).getByText('€0.00'),
  );
});

test('acceptance check 3: the QR code is at full brightness, restored on leaving the app and on close', async () => {
  backlight.level = 0.4;
  await openRace();
  await press('Show QR code');
  expect(await screen.findByLabelText('QR code of the gallery')).toBeTruthy();
  await brightnessBecomes(1);

  await moveApp('inactive');
  await moveApp('background');
  await brightnessBecomes(0.4);
  backlight.level = 0.6;
  await moveApp('active');
  await brightnessBecomes(1);
  await press('Close');
  await brightnessBecomes(0.6);

  await press('Show QR code');
  await brightnessBecomes(1);
  jest.replaceProperty(Platform, 'OS', 'android');
  await press('Close');
  await brightnessBecomes(backlight.system);

  backlight.readable = false;
  await press('Show QR code');
  await brightnessBecomes(1);
  await press('Close');
  await brightnessBecomes(backlight.system);
});

test('acceptance check 5: deleting a sold photo is refused with a message', async () => {
  const { app, photoId } = await openRace();
  await press('Photos');
  fireEvent(
    await screen.findByLabelText('Photo 1, bib 412, Sold'),
    'longPress',
  );
  await press('Delete');
  await shown('Sold photos stay in the gallery');
  expect(screen.queryByText('Delete this photo?')).toBeNull();
  expect(await screen.findByLabelText('Photo 1, bib 412, Sold')).toBeTruthy();
  expect((await ok(app.get(`/photos/${photoId}`))).status).toBe('online');
});

test("the link and the season's image go to the phone's share sheet", async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await openRace();
  await press('Share link');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'https://photos.example.com/trail' }),
    ),
  );

  await shareAsImage(null, 'My season');
  expect(jest.requireMock('expo-sharing').shareAsync).toHaveBeenCalledWith(
    'file:///tmp/season.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
