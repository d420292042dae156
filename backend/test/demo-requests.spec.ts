import { DemoKeeper } from '../src/demo/demo-keeper';
import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({ DEMO: 'true' }, '2027-06-12T22:00:01Z');

test('the demo has requests of both kinds, with different clues, and a face that finds untagged photos', async () => {
  await api.get(DemoKeeper).ready();
  const app = await api.demo();
  const { requests } = await ok(app.get('/requests'));
  expect(
    new Set(
      requests.map(({ kind, clues, doubts }) =>
        [kind, ...clues, ...doubts].join(' '),
      ),
    ),
  ).toEqual(
    new Set([
      'thats_me email_matches',
      'thats_me email_differs',
      'add_to_pack email_matches no_pack',
      'add_to_pack email_matches pack_bought',
    ]),
  );
  const [{ photoId, faceId, bib, createdAt }] = requests;
  expect(Date.parse(createdAt)).toBeLessThanOrEqual(api.clock.now());
  const { matches, pendingCount } = await ok(
    app.get(`/photos/${photoId}/faces/${faceId}/matches?bib=${bib}`),
  );
  expect([matches.map(({ photo }) => photo.bibs), pendingCount]).toEqual([
    [[], []],
    0,
  ]);
});
