import { Webhooks } from '../src/webhooks/webhooks';
import { eventually } from './support/eventually';
import { startReceiver } from './support/receiver';
import { startApi } from './support/test-api';

let api, receiver;
beforeAll(async () => {
  receiver = await startReceiver();
  api = await startApi(receiver.env);
});
afterAll(async () => {
  receiver.stop();
  await api.stop();
});
beforeEach(() => Object.assign(receiver, { mode: 'up', tries: [], taken: [] }));

const send = (eventId) =>
  api.db.transaction(() => api.get(Webhooks).send('test.sent', { eventId }));

test.each(['down', 'failing', 'hanging'])(
  'a webhook is retried under one id while the receiver is %s',
  async (mode) => {
    receiver.mode = mode;
    await send(mode);
    await eventually(() => expect(receiver.tries).not.toEqual([]));
    expect((await api.nobody.get('/health')).status).toBe(200);
    receiver.mode = 'up';
    await eventually(() =>
      expect(receiver.taken).toMatchObject([
        { type: 'test.sent', data: { eventId: mode } },
      ]),
    );
    expect(new Set(receiver.tries).size).toBe(1);
  },
);

test('a change that is rolled back sends nothing', async () => {
  const failing = api.db.transaction(async () => {
    await send('undone');
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await send('kept');
  await eventually(() =>
    expect(receiver.taken).toMatchObject([{ data: { eventId: 'kept' } }]),
  );
});
