import sql from 'sql-template-tag';
import released from '../src/database/migrations/001-accounts-and-events';
import runnerEmails from '../src/database/migrations/011-runner-emails';
import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi();
const RELAY = [
  { bib: 7 },
  { bib: 8, locale: 'fr' },
  { bib: 120, email: 'zoe@example.com', locale: 'fr' },
  { bib: 120, email: 'ben@example.com' },
];

async function listed(runners) {
  const race = await api.race();
  const path = `/website/events/${race.eventId}/runners`;
  const saved = await ok(api.website.put(path, { runners }));
  const read = async () => (await ok(api.website.get(path))).runners;
  return { ...race, path, saved, read };
}

test('a start list is read back as it was sent, and a relay counts once', async () => {
  const { app, eventId, saved, read } = await listed(RELAY);
  expect(await read()).toEqual(RELAY);
  expect(saved.runnerCount).toBe(3);
  expect((await ok(app.get(`/events/${eventId}`))).runnerCount).toBe(3);
});

test('an entry that repeats another adds only what the other lacks', async () => {
  const { read } = await listed([
    { bib: 9, email: 'ana@example.com' },
    { bib: 2 },
    { bib: 9, email: 'Ana@Example.com', locale: 'fr' },
    { bib: 2 },
  ]);
  expect(await read()).toEqual([
    { bib: 2 },
    { bib: 9, email: 'ana@example.com', locale: 'fr' },
  ]);
});

test("any of a bib's emails matches, and only a stranger's differs", async () => {
  const { app, eventId, photoId } = await listed(RELAY);
  const signs = async (email) => {
    const id = await api.website.request(eventId, photoId, { bib: 120, email });
    const { clues, doubts } = await ok(app.get(`/requests/${id}`));
    return [clues, doubts];
  };
  expect(await signs('zoe@example.com')).toEqual([['email_matches'], []]);
  expect(await signs('ben@example.com')).toEqual([['email_matches'], []]);
  expect(await signs('eve@example.com')).toEqual([[], ['email_differs']]);
});

test('a bib with more emails than any team is refused, and the list stays', async () => {
  const { path, read } = await listed(RELAY);
  const { status, body } = await api.website.put(path, {
    runners: Array.from({ length: 1_001 }, (_, n) => ({
      bib: 5,
      email: `r${n}@example.com`,
    })),
  });
  expect([status, body.message]).toEqual([
    400,
    'runners.bib: 5 comes with over 1000 emails',
  ]);
  expect(await read()).toEqual(RELAY);
});

test('an event without a list has an empty one, and an unknown event none', async () => {
  const { eventId } = await api.race();
  const get = (id) => api.website.get(`/website/events/${id}/runners`);
  expect(await ok(get(eventId))).toEqual({ runners: [] });
  expect((await get('ghost')).status).toBe(404);
});

test('the emails and languages that 0.1.0 stored are kept', async () => {
  const rows = await api.db.transaction(async () => {
    await api.db.execute(`
      create schema released; set local search_path = released; ${released}
      insert into events values ('e', '', 'today', 'today', '', 'now', '', '');
      insert into runners values ('e', 1, 'a@example.com', 'fr'), ('e', 2, null, 'en'), ('e', 3, null, null);
      ${runnerEmails}`);
    return api.db.rows(sql`select bib, people from runners order by bib`);
  });
  expect(rows).toEqual([
    { bib: 1, people: [{ email: 'a@example.com', locale: 'fr' }] },
    { bib: 2, people: [{ locale: 'en' }] },
    { bib: 3, people: [{}] },
  ]);
});
