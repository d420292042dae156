import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statfsSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAVED, startBackup, useInstallations } from './support/backups';
import { clientFor, ok } from './support/clients';

const { sandbox, start, folder, restored, atEnd } = useInstallations();

async function running(settings = {}) {
  const env = { ...(await sandbox()), ...settings };
  const api = await start(env);
  const race = await api.race();
  await api.website.order(race.eventId, [race.photoId], { id: 'order' });
  return { env, api, ...race };
}

async function expectWhole(file, { token }) {
  const copy = await restored(file);
  const { photos } = await ok(clientFor(copy.url, token).get('/orders/order'));
  await ok(copy.nobody.get(photos[0].url));
}

test('a paused API is backed up all the same, from a long path', async () => {
  const { env, api, app } = await running({
    DATA_DIR: join(folder(), 'long '.repeat(40), 'données'),
  });
  const file = join(folder(), 'saved.tar');
  process.kill(api.pid, 'SIGSTOP');
  expect(await startBackup(file, env).ended).toEqual(SAVED);
  process.kill(api.pid, 'SIGCONT');
  await ok(app.get('/events'));
  await expectWhole(file, app);
}, 300_000);

test('a backup that stalls or is stopped holds no request, and leaves nothing', async () => {
  const { env, api, eventId, photoId } = await running();
  const place = folder();
  const stalled = async (name) => {
    const backup = startBackup(join(place, name), env);
    atEnd(() => backup.child.kill('SIGKILL'));
    await backup.printed('Rows: ');
    backup.child.kill('SIGSTOP');
    await api.website.order(eventId, [photoId]);
    return (signal) => {
      backup.child.kill(signal);
      backup.child.kill('SIGCONT');
      return backup.ended;
    };
  };
  const stop = await stalled('stopped.tar');
  expect((await stop('SIGTERM')).code).not.toBe(0);
  expect(readdirSync(place)).toEqual([]);

  const kill = await stalled('killed.tar');
  await kill('SIGKILL');
  const resume = await stalled('saved.tar');
  expect(await startBackup(join(place, 'saved.tar'), env).ended).toEqual(SAVED);
  expect(await resume('SIGCONT')).toEqual({
    code: 1,
    stderr: expect.stringContaining('saved.tar exists already'),
  });
  expect(readdirSync(place)).toEqual(['saved.tar']);
}, 300_000);

test('a file that was lost before fails the command, and the rest is saved', async () => {
  const { env, app } = await running();
  const photos = join(env.DATA_DIR, 'photos');
  const lost = readdirSync(photos, { recursive: true, encoding: 'utf8' }).find(
    (name) => name.endsWith('.thumbnail.jpg'),
  );
  rmSync(join(photos, lost));
  const file = join(folder(), 'saved.tar');
  expect(await startBackup(file, env).ended).toEqual({
    code: 1,
    stderr: expect.stringMatching(`error: .*1 photo file.*${lost}`),
  });
  await expectWhole(file, app);
}, 300_000);

// Real disks, which only root on Linux can mount.
const trial = mkdtempSync(join(tmpdir(), 'disk-'));
const canMount =
  spawnSync('mount', ['-t', 'tmpfs', 'tmpfs', trial]).status === 0;
if (canMount) execFileSync('umount', ['--lazy', trial]);
rmSync(trial, { recursive: true });

(canMount ? describe : describe.skip)('on mounted disks', () => {
  function mount(...args) {
    const path = folder();
    execFileSync('mount', [...args, path]);
    atEnd(() => execFileSync('umount', ['--lazy', path]));
    return path;
  }

  async function expectFull(disk, env) {
    expect(await startBackup(join(disk, 'saved.tar'), env).ended).toEqual({
      code: 1,
      stderr: expect.stringContaining(`error: The disk of ${disk} is full`),
    });
    expect(readdirSync(disk)).toEqual([]);
  }

  test('reading DATA_DIR is enough', async () => {
    const { env, app } = await running();
    const DATA_DIR = mount('--bind', '-o', 'ro', env.DATA_DIR);
    const file = join(folder(), 'saved.tar');
    expect(await startBackup(file, { ...env, DATA_DIR }).ended).toEqual(SAVED);
    await expectWhole(file, app);
  }, 300_000);

  test('a full disk is named, and nothing stays on it', async () => {
    const { env } = await running();
    writeFileSync(join(env.DATA_DIR, 'secrets/large'), randomBytes(2 ** 21));
    const disk = mount('-t', 'tmpfs', '-o', 'size=1m', 'tmpfs');
    await expectFull(disk, env);
  }, 300_000);

  test('so is a disk with room to copy the embedded database, but not to open it', async () => {
    const env = await sandbox({ embedded: true });
    await (await start(env)).kill();
    const disk = mount('-t', 'tmpfs', '-o', 'size=200m', 'tmpfs');
    cpSync(join(env.DATA_DIR, 'database'), join(disk, 'trial'), {
      recursive: true,
    });
    const { blocks, bfree, bsize } = statfsSync(disk);
    rmSync(join(disk, 'trial'), { recursive: true });
    execFileSync('mount', [
      '-o',
      `remount,size=${(blocks - bfree) * bsize}`,
      disk,
    ]);
    await expectFull(disk, env);
  }, 300_000);
});
