import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { PASSWORD, plainJpeg, sha256 } from './support/clients';
import { count } from './support/count';
import { raceWithEverything } from './support/routes';
import { useApi } from './support/test-api';

const ROUNDS = 12;
const createdAt = '2026-06-14T10:00Z';
const api = useApi({ RUN_JOBS: 'false' });
let races;
beforeAll(async () => {
  races = await Promise.all([1, 2].map(() => raceWithEverything(api)));
});

/** Sends each new id for both races at once. Returns the distinct outcomes. */
async function outcomes(put) {
  const seen = new Set();
  for (let round = 0; round < ROUNDS; round++) {
    const replies = await Promise.all(
      races.map((race) => put(`twice-${round}`, race)),
    );
    const words = replies.map(({ ok, body }) => (ok ? 'stored' : body.code));
    seen.add(words.sort().join(' and '));
  }
  return [...seen];
}

test('of one new photo id for two events, one is stored, and the other leaves no file', async () => {
  const jpeg = await plainJpeg();
  expect(
    await outcomes((id, { eventId, userId }) =>
      api.website
        .put(`/website/photos/${id}`, jpeg)
        .query({ eventId, photographerId: userId, sha256: sha256(id) }),
    ),
  ).toEqual(['conflict and stored']);
  const files = readdirSync(join(api.dataDir, 'photos'), { recursive: true });
  expect(files.filter((name) => name.endsWith('.full.jpg'))).toHaveLength(
    await count(api, 'photos'),
  );
});

test.each([
  [
    'orders',
    ({ eventId, photoId }) => api.website.orderBody(eventId, [photoId]),
  ],
  ['refunds', ({ orderId }) => ({ orderId, createdAt, net: '0.01' })],
  ['likes', ({ photoId }) => ({ photoId })],
  ['bravos', ({ photoId }) => ({ photoId, createdAt })],
  [
    'requests',
    ({ eventId, photoId }) => ({
      eventId,
      photoId,
      bib: 7,
      kind: 'thats_me',
      email: 'runner@example.com',
    }),
  ],
])('of two new %s under one id, one is stored', async (kind, bodyFor) => {
  expect(
    await outcomes((id, race) =>
      api.website.put(`/website/${kind}/${id}`, bodyFor(race)),
    ),
  ).toEqual(['conflict and stored']);
});

test('a new user or event that is sent twice at once is replaced whole', async () => {
  expect(
    await outcomes((id, { userId }) =>
      api.website.put(`/website/users/${id}`, {
        email: `${id}@example.com`,
        displayName: userId,
        locale: 'en',
        password: PASSWORD,
      }),
    ),
  ).toEqual(['stored and stored']);
  for (let round = 0; round < ROUNDS; round++) {
    const id = `twice-${round}`;
    await Promise.all(
      races.map(({ userId }) =>
        api.website.event({ [userId]: 'organizer' }, { id, name: userId }),
      ),
    );
    expect(
      await api.db.rows(sql`
        select user_id = name as agrees from events join members on event_id = id where id = ${id}`),
    ).toEqual([{ agrees: true }]);
  }
});
