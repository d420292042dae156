import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { withDatabase } from '../src/backup/with-database';
import { migrate } from '../src/database/migrate';
import { pairFolder } from '../src/installation/pairing';
import { clientFor, ok } from './support/clients';
import { runCommand } from './support/command-line';
import { askServer, expectRefused } from './support/folder-state';
import { useProcesses } from './support/processes';
import { FIXTURES, RELEASED_FORMS } from './support/released';
import { SERVER_URL } from './support/sandbox';

jest.setTimeout(600_000);
const onServer = SERVER_URL ? test : test.skip;
const { newSandbox, spawn, afterTest } = useProcesses();
const refused = (env, message) => expectRefused(spawn, env, message);
const OLD_BACKUP = join(FIXTURES, '0.1.0/backup.tar');

const fresh = async (embedded) => ({
  ...(await newSandbox({ embedded })).env,
  RUN_JOBS: 'false',
});
const startAndStop = async (env) => (await spawn(env)).kill();
const succeeds = async (args, env) =>
  expect(await runCommand(args, env)).toMatchObject({ code: 0 });

/** An installation that holds a user, and a check that a start finds that user. */
async function used(embedded) {
  const env = await fresh(embedded);
  const api = await spawn(env);
  const { app, eventId } = await api.race();
  await api.kill('SIGKILL');
  const expectWhole = async (settings = env) => {
    const again = await spawn(settings);
    await ok(clientFor(again.url, app.token).get(`/events/${eventId}/photos`));
    await again.kill();
  };
  return { env, expectWhole };
}

async function oldEmbedded() {
  const { env, remove } = await RELEASED_FORMS[0][1]('0.1.0');
  afterTest(remove);
  return env;
}

/** 0.1.0's schema and rows on a server, with the folder that 0.1.0 would have left. */
async function oldServer() {
  const env = await fresh(false);
  await succeeds(['restore', OLD_BACKUP], env);
  await askServer(
    env,
    `drop table if exists pairing; delete from migrations where name > '011'`,
  );
  rmSync(join(env.DATA_DIR, 'installation.json'), { force: true });
  return env;
}

test('an embedded database that vanished or was swapped is not replaced by an empty one', async () => {
  const { env, expectWhole } = await used(true);
  const [database, aside] = ['database', 'aside'].map((name) =>
    join(env.DATA_DIR, name),
  );
  renameSync(database, aside);
  await refused(env, /database is missing.*restore a backup/s);
  renameSync(join((await oldEmbedded()).DATA_DIR, 'database'), database);
  await refused(env, /another installation/);
  rmSync(database, { recursive: true });
  renameSync(aside, database);
  await expectWhole();
});

test("0.1.0's folder is refused without its database", async () => {
  const env = await oldEmbedded();
  rmSync(join(env.DATA_DIR, 'database'), { recursive: true });
  await refused(env, /has been used.*set DATABASE_URL/s);
});

test('a first start that was killed before its last write goes on', async () => {
  const env = await fresh(!SERVER_URL);
  await withDatabase(env, async (db) => {
    await migrate(db);
    const killed = db.transaction(async () => {
      await pairFolder(db, env);
      throw new Error('Killed before the commit');
    });
    await expect(killed).rejects.toThrow('Killed');
  });
  expect(existsSync(join(env.DATA_DIR, 'installation.json'))).toBe(true);
  const api = await spawn({ ...env, LOG_LEVEL: 'info' });
  await api.race();
  expect(api.output()).toContain('new installation');
  expect(api.output()).not.toContain('lostSecret');
});

onServer(
  'a folder and a server refuse every partner but their own',
  async () => {
    const [one, other, empty] = await Promise.all([
      used(false),
      used(false),
      fresh(false),
    ]);
    const on = ({ DATABASE_URL }) => ({ ...one.env, DATABASE_URL });
    await refused(on(empty), /is empty.*Correct DATABASE_URL/s);
    await refused(on(other.env), /another installation/);
    await refused(on({ DATABASE_URL: '' }), /DATABASE_URL is not set/);
    await refused(
      { ...one.env, DATA_DIR: empty.DATA_DIR },
      /is not its folder/,
    );
    await one.expectWhole();
  },
);

onServer(
  '`pair` gives a server a new folder when its own is lost, and the former one is then refused',
  async () => {
    const [{ env }, empty] = await Promise.all([used(false), fresh(false)]);
    const moved = { ...env, DATA_DIR: join(empty.DATA_DIR, 'new') };
    await expect(spawn(moved)).rejects.toThrow(
      /is not its folder.*event-photo-sales pair/s,
    );
    expect(existsSync(moved.DATA_DIR)).toBe(false);
    await succeeds(['pair'], moved);
    expect((await spawn(moved)).output()).toContain('token-secret');
    await expect(spawn(env)).rejects.toThrow('another installation');
    expect(await runCommand(['pair'], empty)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is empty'),
    });
  },
);

onServer(
  'the way from the embedded database to a server is a restore, which makes a pair of its own',
  async () => {
    const [{ env, expectWhole }, target] = await Promise.all([
      used(true),
      fresh(false),
    ]);
    const halfMoved = { ...env, DATABASE_URL: target.DATABASE_URL };
    await refused(halfMoved, /Unset DATABASE_URL.*restore/s);
    const file = join(env.DATA_DIR, 'move.tar');
    await succeeds(['backup', file], env);
    await succeeds(['restore', file], target);
    await refused(halfMoved, /another installation/);
    await expectWhole(target);
  },
);

onServer("0.1.0's server is adopted with its own folder alone", async () => {
  const [env, empty, other] = await Promise.all([
    oldServer(),
    fresh(false),
    used(false),
  ]);
  await refused({ ...env, DATABASE_URL: empty.DATABASE_URL }, /is empty/);
  await refused(
    { ...env, DATABASE_URL: other.env.DATABASE_URL },
    /is not its folder/,
  );
  await expect(spawn({ ...env, DATA_DIR: empty.DATA_DIR })).rejects.toThrow(
    'is not its folder',
  );
  rmSync(join(other.env.DATA_DIR, 'installation.json'), { force: true });
  await refused({ ...env, DATA_DIR: other.env.DATA_DIR }, /is not its folder/);

  await succeeds(['backup', join(env.DATA_DIR, 'before.tar')], env);
  await startAndStop(env);
  await refused({ ...env, DATABASE_URL: '' }, /DATABASE_URL is not set/);
});

onServer("0.1.0's backup restores as a pair", async () => {
  const env = await fresh(false);
  await succeeds(['restore', OLD_BACKUP], env);
  const { DATA_DIR } = await oldEmbedded();
  await expect(spawn({ ...env, DATA_DIR })).rejects.toThrow(
    'is not its folder',
  );
  await (await spawn(env)).signIn('lea');
});

onServer(
  'of processes that start together on a new server, those of one folder run',
  async () => {
    const [one, other] = await Promise.all([fresh(false), fresh(false)]);
    const starts = await Promise.allSettled(
      [one, one, other, other].map(({ DATA_DIR }) =>
        spawn({ ...one, DATA_DIR }),
      ),
    );
    const outcomes = starts.map((start) =>
      start.status === 'fulfilled'
        ? start.value.output().includes('lostSecret') || 'runs'
        : /is not its folder/.test(start.reason.message) && 'refused',
    );
    expect([
      'runs,runs,refused,refused',
      'refused,refused,runs,runs',
    ]).toContain(outcomes.join());
  },
);
