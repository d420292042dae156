import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({ CURRENCY: 'KWD', RUN_JOBS: 'false' }, '2026-06-14T12:00Z');

test('sales, applause, deletions, approvals and team changes at once all end well, and the totals agree', async () => {
  const { website } = api;
  const [boss, ana, ben, guest] = await Promise.all(
    [1, 2, 3, 4].map(() => website.user()),
  );
  const team = {
    [boss]: 'organizer',
    [ana]: 'photographer',
    [ben]: 'photographer',
  };
  const eventId = await website.event(team);
  const apps = await Promise.all([boss, ana, ben, guest].map(api.signIn));
  const [organizer, , , visitor] = apps;
  const amounts = { gross: '10.001', commission: '1.5', fees: '0.25' };
  const rounds = 6;
  for (let round = 0; round < rounds; round++) {
    const photos = await Promise.all(
      [ana, ben, ben].map((userId) => website.photo(eventId, userId)),
    );
    const requestId = await website.request(eventId, photos[2], {
      kind: 'add_to_pack',
    });
    const orderId = await website.order(eventId, photos.slice(0, 1), amounts);
    await website.event({ ...team, [guest]: 'photographer' }, { id: eventId });
    const fix = { lat: 45, lng: 6, at: '2026-06-14T12:00Z' };
    const [replies] = await Promise.all([
      Promise.all([
        organizer.delete(`/photos/${photos[1]}`),
        organizer.delete(`/photos/${photos[2]}`),
        organizer.post(`/requests/${requestId}/approve`),
        ...photos.map(() => visitor.put(`/events/${eventId}/location`, fix)),
        visitor.delete(`/events/${eventId}/location`),
      ]),
      website.event(team, { id: eventId }),
      website.order(eventId, photos, amounts),
      website.order(eventId, photos.toReversed(), amounts),
      website.refund(orderId, '0.003'),
      website.refund(orderId, '1'),
      ...photos.map((photoId) => website.bravo(photoId)),
    ]);
    expect(
      replies.filter((reply) => reply.status >= 500).map((reply) => reply.text),
    ).toEqual([]);
  }
  const days = await Promise.all(
    apps.map((app) => ok(app.get('/today?timeZone=UTC'))),
  );
  expect(days.map((day) => day.net)).toEqual([
    '142.500',
    '76.488',
    '66.012',
    '0.000',
  ]);
  expect(days[0]).toMatchObject({
    salesCount: 3 * rounds,
    bravoCount: 3 * rounds,
  });
  expect((await ok(organizer.get('/events'))).lifetime.net).toBe('142.500');
});
