import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
const createdAt = '2026-06-14T12:00Z';

test("an order or a refund in another currency is refused, and the installation's own changes nothing", async () => {
  const { app, eventId, photoId } = await api.race();
  const net = async () => (await ok(app.get('/sales'))).net;
  for (const [path, body, after] of [
    [
      '/website/orders/stated',
      api.website.orderBody(eventId, [photoId], { createdAt }),
      '20.62',
    ],
    [
      '/website/refunds/stated',
      { orderId: 'stated', createdAt, net: '5.00' },
      '15.62',
    ],
  ]) {
    const send = (currency) => api.website.put(path, { ...body, currency });
    const before = await net();
    for (const currency of ['JPY', '€', '', 978]) {
      const refusal = await send(currency).expect(400);
      expect(refusal.body.message).toMatch(/^currency must be/);
    }
    expect(await net()).toBe(before);
    for (const currency of ['eur', 'EUR', undefined, null])
      await send(currency).expect(200);
    await send('USD').expect(400);
    expect(await net()).toBe(after);
  }
});

test('a payment method is one however it is spelled, in Sales and in a repeat', async () => {
  const { app, eventId, photoId } = await api.race();
  const send = (id, paymentMethod) =>
    api.website.put(
      `/website/orders/${id}`,
      api.website.orderBody(eventId, [photoId], { createdAt, paymentMethod }),
    );
  const methods = ['Card', ' CARD ', 'card', 'Card', 'iDEAL', 'iDEAL', 'ideal'];
  for (const [index, method] of methods.entries())
    await ok(send(`paid-${index}`, method));
  await send('paid-0', 'Card').expect(200);
  await send('paid-0', 'card').expect(200);
  await send('paid-0', 'paypal').expect(409);
  expect((await ok(app.get('/sales'))).byPaymentMethod).toEqual([
    { key: 'card', salesCount: 4, net: '82.48' },
    { key: 'iDEAL', salesCount: 3, net: '61.86' },
  ]);
  expect((await ok(app.get('/orders/paid-1'))).paymentMethod).toBe('card');
});

test("each share of an order says its part of the refunds, and a former member's only theirs", async () => {
  const { app, userId, eventId, photoId } = await api.race();
  const boss = await api.website.user();
  const staying = { [boss]: 'organizer' };
  await api.website.event(
    { ...staying, [userId]: 'photographer' },
    { id: eventId },
  );
  const others = [boss, userId].map((id) => api.website.photo(eventId, id));
  const orderId = await api.website.order(
    eventId,
    [photoId, ...(await Promise.all(others))],
    { gross: '56.93', commission: '0', fees: '0' },
  );
  await api.website.refund(orderId, '10.00');
  await api.website.refund(orderId, '4.00');
  const sharesFor = async (reader) =>
    (await ok(reader.get(`/orders/${orderId}`))).shares;
  const own = { userId, net: '37.95', refunded: '9.33' };
  for (const reader of [app, await api.signIn(boss)])
    expect(await sharesFor(reader)).toMatchObject([
      own,
      { userId: boss, net: '18.98', refunded: '4.67' },
    ]);
  await api.website.event(staying, { id: eventId });
  expect(await sharesFor(app)).toMatchObject([own]);
});
