import { act, screen } from '@testing-library/react-native';
import { ok } from '../../backend/test/support/clients';
import { navigationRef } from '../src/navigation/routes';
import { device } from './support/device';
import { openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';
import { press, pressLabel } from './support/screen';

// Jest's own window is wide enough for two panes.
jest.mock('../src/hooks/use-two-panes', () => ({ useTwoPanes: () => false }));

const api = useRealApi();

test("a notification's request opens by its id, and is approved in French", async () => {
  device.language = 'fr';
  const { app, userId, eventId, photoId } = await api.race();
  await openAppAs(userId);
  await pressLabel('Demandes');
  await screen.findByText('Aucune demande à examiner');

  const requestId = await api.website.request(eventId, photoId, { bib: 7 });
  act(() =>
    navigationRef.navigate('Tabs', {
      screen: 'Requests',
      params: { requestId },
    }),
  );
  await press('Accepter');
  expect(
    await screen.findByText('Acceptée. Le coureur sera prévenu.'),
  ).toBeTruthy();
  expect(await screen.findByText('Aucune demande à examiner')).toBeTruthy();
  expect((await ok(app.get(`/photos/${photoId}`))).bibs).toEqual([412, 7]);
});
