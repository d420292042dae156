import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const output = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server that a test may crash, from the programs that `pg_config` names. */
export async function startPrivatePostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'event-photo-sales-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 && {
    uid: Number(output('id', '-u', 'nobody')),
    gid: Number(output('id', '-g', 'nobody')),
  };
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const pgCtl = join(output('pg_config', '--bindir'), 'pg_ctl');
  const control = (...args) =>
    promisify(execFile)(pgCtl, ['-D', 'data', '-l', 'log', ...args], {
      cwd: folder,
      ...owner,
    });
  const port = await freePort();
  await control('init', '-o', '-U postgres -A trust -E UTF8 --no-sync');
  const start = () =>
    control('start', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  const stop = (mode: 'fast' | 'immediate') => control('stop', '-m', mode);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    crashAndRestart: () => control('restart', '-m', 'immediate'),
    async remove() {
      // A test that failed may have left it stopped.
      await stop('immediate').catch(() => undefined);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
