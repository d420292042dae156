import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { getPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import { ModelProcess } from '../src/vision/model-process';
import { spawnApi } from './support/api-process';
import { bibPhoto } from './support/bib-photo';
import { eventually } from './support/eventually';
import { createSandbox } from './support/sandbox';
import { online, upload } from './support/vision';

jest.setTimeout(180_000);

describe('the model process', () => {
  let models, folder;
  beforeEach(async () => {
    models = new ModelProcess();
    folder = await mkdtemp(join(tmpdir(), 'models-'));
    // Answers with its id, unless it is told to hang.
    models.script = join(folder, 'stand-in.js');
    writeFileSync(
      models.script,
      `process.on('message', ({ path }) => { while (path === 'hang'); process.send({ result: process.pid }); })`,
    );
  });
  afterEach(() => {
    models.onApplicationShutdown();
    return rm(folder, { recursive: true });
  });

  it('runs at low priority, stops when idle, and starts again', async () => {
    const pid = await models.run('bibs', '');
    expect(getPriority(pid)).toBeGreaterThan(0);
    models.idleMs = 1;
    expect(await models.run('bibs', '')).toBe(pid);
    await eventually(() => expect(hasEnded(pid)).toBe(true));
    expect(await models.run('bibs', '')).not.toBe(pid);
  });

  it('ends a task that runs out of time, and goes on with the next', async () => {
    const pid = await models.run('bibs', '');
    models.timeLimitMs = 100;
    await expect(models.run('bibs', 'hang')).rejects.toThrow('ran out of time');
    models.timeLimitMs = 60_000;
    expect(await models.run('bibs', '')).not.toBe(pid);
    await eventually(() => expect(hasEnded(pid)).toBe(true));
  });
});

function hasEnded(pid) {
  try {
    process.kill(pid, 0);
    // A container may have nothing that reaps an orphan.
    const stat = `/proc/${pid}/stat`;
    return existsSync(stat) && /\) Z /.test(readFileSync(stat, 'utf8'));
  } catch {
    return true;
  }
}

it('reads every photo after kill -9 of the reader, then of the API, whose reader ends with it', async () => {
  const sandbox = await createSandbox();
  const env = { ...sandbox.env, LOG_LEVEL: 'debug' };
  let api = await spawnApi(env);
  const readerPid = (count) =>
    eventually(() =>
      Number([...api.output().matchAll(/"modelPid":(\d+)/g)][count][1]),
    );
  try {
    const { app, eventId, userId } = await api.race();
    const bibs = [412, 7093, 865];
    const jpegs = await Promise.all(bibs.map((bib) => bibPhoto([bib])));
    const photos = await Promise.all(
      jpegs.map((jpeg) => upload(app, eventId, jpeg)),
    );
    process.kill(await readerPid(0), 'SIGKILL');
    const orphan = await readerPid(1);
    await api.kill('SIGKILL');
    await eventually(() => expect(hasEnded(orphan)).toBe(true));

    api = await spawnApi(env);
    const again = await api.signIn(userId);
    for (const [index, { id }] of photos.entries())
      expect((await online(again, id)).bibs).toEqual([bibs[index]]);
  } finally {
    await api.kill('SIGKILL');
    await sandbox.remove();
  }
});
