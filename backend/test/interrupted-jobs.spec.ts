import { Client } from 'pg';
import sql from 'sql-template-tag';
import { withDatabase } from '../src/backup/with-database';
import { spawnApi } from './support/api-process';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { startMailServer } from './support/mail-server';
import { startReceiver } from './support/receiver';
import { createSandbox, SERVER_URL } from './support/sandbox';

let sandbox, smtp, receiver, running;
beforeEach(async () => {
  [sandbox, smtp, receiver] = await Promise.all([
    createSandbox(),
    startMailServer(),
    startReceiver(),
  ]);
  running = [];
});
afterEach(async () => {
  await Promise.all(running.map((api) => api.kill('SIGKILL')));
  receiver.stop();
  await Promise.all([smtp.stop(), sandbox.remove()]);
});

async function start() {
  const api = await spawnApi({
    ...sandbox.env,
    ...receiver.env,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'photos@example.com',
  });
  running.push(api);
  return api;
}

/** Queues one mail and one webhook. */
async function decide(api) {
  const { app, eventId, photoId } = await api.race();
  const id = await api.website.request(eventId, photoId);
  await ok(app.post(`/requests/${id}/reject`));
}

const whileStopped = (statement) =>
  withDatabase(sandbox.env, (db) => db.run(statement));

async function expectDelivery() {
  smtp.mode = receiver.mode = 'up';
  await start();
  await eventually(() =>
    expect([smtp.taken.length, receiver.taken.length]).toEqual([1, 1]),
  );
}

test.each(['SIGKILL', 'SIGTERM'])(
  'mail and webhooks that are on their way at a %s go after the next start, without waiting to expire',
  async (signal) => {
    smtp.mode = 'stalling';
    receiver.mode = 'hanging';
    const api = await start();
    await decide(api);
    await eventually(() =>
      expect(smtp.stalled && receiver.tries.length).toBeTruthy(),
    );
    await api.kill(signal);
    await whileStopped(sql`update pgboss.job set expire_in = '1 hour'`);
    await expectDelivery();
  },
);

test('those that wait for their next try go at a start', async () => {
  smtp.mode = 'busy';
  receiver.mode = 'failing';
  const api = await start();
  await decide(api);
  await api.kill();
  await whileStopped(sql`
    update pgboss.job set state = 'retry', start_after = now() + interval '4 minutes'
    where name in ('mail', 'webhook')`);
  await expectDelivery();
});

(SERVER_URL ? test : test.skip)(
  'a process keeps its jobs for as long as it lives, even paused, and another takes them when it dies',
  async () => {
    smtp.mode = 'stalling';
    const holder = await start();
    await decide(holder);
    await eventually(() => expect(smtp.stalled).toBe(1));
    process.kill(holder.pid, 'SIGSTOP');
    // A job of no process: once that is taken, the holder's has been looked at too.
    const client = new Client(sandbox.env.DATABASE_URL);
    await client.connect();
    await client
      .query(
        `insert into pgboss.job (name, state, started_on, data)
        select name, state, started_on, data || '{"to": "lost@example.com"}' from pgboss.job where name = 'mail'`,
      )
      .finally(() => client.end());
    const recipients = () => smtp.taken.flatMap((mail) => mail.recipients);
    smtp.mode = 'up';
    const other = await start();
    await eventually(() => expect(recipients()).toContain('lost@example.com'));
    await other.kill();
    expect(recipients()).toEqual(['lost@example.com']);

    await start();
    await holder.kill('SIGKILL');
    await eventually(() =>
      expect(recipients()).toEqual(['lost@example.com', 'runner@example.com']),
    );
  },
);
