import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
const [CHECK, FOREIGN_KEY] = ['23514', '23503'];

beforeAll(async () => {
  const { eventId, photoId } = await api.race();
  await api.website.refund(await api.website.order(eventId, [photoId]), '1.00');
  await api.website.bravo(photoId);
  await api.website.request(eventId, photoId);
});

test.each([
  ['users', "locale = 'xx'", CHECK],
  ['events', "visibility = 'secret'", CHECK],
  ['events', 'end_date = start_date - 1', CHECK],
  ['members', "role = 'owner'", CHECK],
  ['photos', "status = 'gone'", CHECK],
  ['photos', "tag_source = 'luck'", CHECK],
  ['photos', 'likes = -1', CHECK],
  ['bib_marks', "verdict = 'maybe'", CHECK],
  ['requests', "state = 'done'", CHECK],
  ['requests', "kind = 'refund'", CHECK],
  ['orders', "type = 'gift'", CHECK],
  ['orders', 'fees = -1', CHECK],
  ['refunds', 'net = 0', CHECK],
  ['ledger', 'net = net + 1', CHECK],
  ['ledger', "event_id = 'ghost'", FOREIGN_KEY],
  ['bravos', "event_id = 'ghost'", FOREIGN_KEY],
  ['bravos', "photographer_id = 'ghost'", FOREIGN_KEY],
])('the database refuses %s with %s', async (table, change, code) => {
  await expect(
    api.db.execute(`update ${table} set ${change}`),
  ).rejects.toMatchObject({ code });
});
