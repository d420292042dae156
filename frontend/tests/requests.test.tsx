import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { ok } from '../../backend/test/support/clients';
import { navigationRef } from '@/navigation/routes';
import { http } from '@/services/http';
import { device } from './support/device';
import './support/narrow-window';
import { openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';
import { press, pressLabel, shown } from './support/screen';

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
    await screen.findByText(
      'Acceptée\u00a0: la photo porte le dossard 7. Le coureur n’est pas prévenu\u00a0: ce serveur n’envoie pas d’e-mail.',
    ),
  ).toBeTruthy();
  expect(await screen.findByText('Aucune demande à examiner')).toBeTruthy();
  expect((await ok(app.get(`/photos/${photoId}`))).bibs).toEqual([412, 7]);
});

const BIB_ONLY = 'Approve: bib only';
const NOT_TOLD = 'The runner is not told: this server sends no email.';

/** The user, who has no share in any order, has bib 412's wish for a teammate's photo open. */
async function openRequest() {
  const race = await api.race();
  const { eventId, userId: mateId } = race;
  const userId = await api.website.user();
  await api.website.event(
    { [userId]: 'photographer', [mateId]: 'photographer' },
    { id: eventId },
  );
  const missedId = await api.website.photo(eventId, mateId, { bibs: '' });
  const id = await api.website.request(eventId, missedId, {
    kind: 'add_to_pack',
  });
  await openAppAs(userId);
  await screen.findByText('Live');
  await pressLabel('Requests');
  fireEvent.press(await screen.findByText('Bib 412 · Add to pack'));
  await screen.findByLabelText('Open photo 1 of 1 of bib 412');
  return { ...race, id, mate: race.app, mateId, userId };
}

test('approving with nothing bought says that nothing is sold and nobody is told', async () => {
  await openRequest();
  await shown(/only tags this photo with bib 412/);
  await press(BIB_ONLY);
  await shown(
    `Approved: the photo has bib 412, and nothing was sold. ${NOT_TOLD}`,
  );
});

test('a pack bought just before the tap is what the confirmation says', async () => {
  const { eventId, photoId } = await openRequest();
  const hook = http.interceptors.request.use(async (config) => {
    if (config.method === 'post')
      await api.website.order(eventId, [photoId], { type: 'pack', bib: 412 });
    return config;
  });
  await press(BIB_ONLY);
  await shown(`Approved: the photo is in the runner’s pack. ${NOT_TOLD}`);
  http.interceptors.request.eject(hook);
});

test("a teammate's order, its refund, a start list and a photo update the row and the open request", async () => {
  const { id, eventId, photoId, mateId } = await openRequest();
  await shown('No pack found for this bib', 2);
  const pack = await api.website.order(eventId, [photoId], {
    type: 'pack',
    bib: 412,
  });
  await shown('Pack already bought', 2);
  await shown('Approve');
  await api.website.refund(pack, '20.62');
  await shown('No pack found for this bib', 2);
  await shown(BIB_ONLY);
  await api.website.order(eventId, [], { requestIds: [id] });
  await shown('Top-up paid', 2);
  await shown('The top-up is paid: approving marks this photo sold.');

  await ok(
    api.website.put(`/website/events/${eventId}/runners`, {
      runners: [{ bib: 412, email: 'runner@example.com' }],
    }),
  );
  await shown('Bib registered under this email', 2);
  await api.website.photo(eventId, mateId);
  await screen.findByLabelText('Open photo 1 of 2 of bib 412');
});

test.each(['a teammate', 'my other device'])(
  'what %s decides is "Already handled"',
  async (who) => {
    const { id, mate, userId } = await openRequest();
    const other = who === 'a teammate' ? mate : await api.signIn(userId);
    await ok(other.post(`/requests/${id}/reject`));
    await shown('Already handled');
    await shown('It was rejected by a teammate, or on another device.');
    expect(screen.queryByText(/^Rejected|Approve/)).toBeNull();
  },
);

test.each([
  [BIB_ONLY, /^Approved: the photo has bib 412/],
  ['Reject', /^Your earlier decision stands. Approved: the photo has bib 412/],
])(
  'after an approval whose reply was lost, "%s" shows it as my own',
  async (again, words) => {
    const { id, mate } = await openRequest();
    // The network loses every reply about the request, until the second tap.
    let lossy = true;
    const hook = http.interceptors.response.use((response) => {
      if (response.config.url.includes(id) && lossy)
        throw new AxiosError('Lost', AxiosError.ERR_NETWORK);
      return response;
    });
    await press(BIB_ONLY);
    await waitFor(async () =>
      expect((await ok(mate.get(`/requests/${id}`))).state).toBe('approved'),
    );
    const mender = http.interceptors.request.use((config) => {
      if (config.method === 'post') lossy = false;
      return config;
    });
    await press(again);
    await shown(words);
    expect(screen.queryByText('Already handled')).toBeNull();
    http.interceptors.response.eject(hook);
    http.interceptors.request.eject(mender);
  },
);
