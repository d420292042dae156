import { ok } from './support/clients';
import { raceWithEverything } from './support/routes';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
let race;
beforeAll(async () => void (race = await raceWithEverything(api)));

const order = (fields) =>
  api.website.order(race.eventId, [race.photoId], fields);
const event = (fields) =>
  api.website.event({ [race.userId]: 'organizer' }, fields);

test('the largest amount is taken', () =>
  expect(order({ gross: '999999999.99' })).resolves.toMatch(/^orders-/));

test.each([
  ['gross', '999999999', () => order({ gross: '1000000000.00' })],
  ['fees', '9 decimals', () => order({ fees: '0.6300000000' })],
  ['net', '999999999', () => api.website.refund(race.orderId, '1000000000')],
  [
    'createdAt',
    '1971 to 2999',
    () => order({ createdAt: '1970-01-01T00:00Z' }),
  ],
  ['endDate', '1971 to 2999', () => event({ endDate: '3000-01-01' })],
  [
    'galleryUrl',
    '2084',
    () => event({ galleryUrl: `https://example.com/${'a'.repeat(2100)}` }),
  ],
  [
    'email',
    '254',
    () => api.website.user({ email: `a@${'long.'.repeat(60)}com` }),
  ],
  [
    'bibs',
    '999999999',
    () => api.website.photo(race.eventId, race.userId, { bibs: '1000000000' }),
  ],
  [
    'track',
    '1000 characters',
    () =>
      ok(
        api.website.put(`/website/events/${race.eventId}/courses/long`, {
          track: 'a'.repeat(1001),
        }),
      ),
  ],
])('%s past its limit is told the limit, %s', (field, limit, send) =>
  expect(send()).rejects.toThrow(
    new RegExp(`: 400 .*${field} must be [^;]*${limit}`),
  ),
);
