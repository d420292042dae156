import { mkdirSync, readdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { bibPhoto } from './support/bib-photo';
import { clientFor, ok } from './support/clients';
import { eventually } from './support/eventually';
import { useProcesses } from './support/processes';
import { upload } from './support/vision';

const HELD = 'Another process is using the embedded database';
const { newSandbox, spawn, afterTest } = useProcesses();
let env;
beforeEach(async () => {
  ({ env } = await newSandbox({ embedded: true }));
});

const dateFrom = (path, offsetMs) => {
  const at = new Date(Date.now() + offsetMs);
  utimesSync(path, at, at);
};

test('a paused API keeps the embedded database, however long the pause', async () => {
  const first = await spawn({ ...env, RUN_JOBS: 'false' });
  const { app, eventId, photoId } = await first.race();
  process.kill(first.pid, 'SIGSTOP');
  for (const name of readdirSync(env.DATA_DIR))
    dateFrom(join(env.DATA_DIR, name), -3_600_000);
  await expect(spawn(env)).rejects.toThrow(HELD);

  process.kill(first.pid, 'SIGCONT');
  await first.website.order(eventId, [photoId], { id: 'after-the-pause' });
  await first.kill('SIGKILL');
  const next = await spawn(env);
  await ok(clientFor(next.url, app.token).get('/orders/after-the-pause'));
});

test('a kill frees the database at once, even if the model process outlives it', async () => {
  const first = await spawn({ ...env, LOG_LEVEL: 'debug' });
  const { app, eventId } = await first.race();
  await upload(app, eventId, await bibPhoto([412]));
  const modelPid = await eventually(() =>
    Number(/"modelPid":(\d+)/.exec(first.output())[1]),
  );
  process.kill(modelPid, 'SIGSTOP');
  afterTest(() => process.kill(modelPid, 'SIGKILL'));
  process.kill(first.pid, 'SIGKILL');
  await eventually(() => expect(() => process.kill(first.pid, 0)).toThrow());
  // A lock that goes stale by time would now hold for an hour.
  dateFrom(join(env.DATA_DIR, 'database.lock'), 3_600_000);
  await ok((await spawn(env)).nobody.get('/health'));
});

test("0.1.0's lock is respected while it is renewed", async () => {
  const lock = join(env.DATA_DIR, 'database.lock');
  mkdirSync(lock);
  const renewal = setInterval(() => dateFrom(lock, 0), 100);
  afterTest(() => clearInterval(renewal));
  await expect(spawn(env)).rejects.toThrow(HELD);
});

test("a killed 0.1.0's lock is waited out, however fresh it looks", async () => {
  const lock = join(env.DATA_DIR, 'database.lock');
  mkdirSync(lock);
  dateFrom(lock, 3_600_000);
  await ok((await spawn(env)).nobody.get('/health'));
});
