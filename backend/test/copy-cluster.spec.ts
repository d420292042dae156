import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { copyCluster } from '../src/backup/copy-cluster';
import { openEmbeddedPostgres } from '../src/database/embedded-postgres';
import { useInstallations } from './support/backups';

const { sandbox, folder, atEnd } = useInstallations();

async function open(dataDir) {
  const { pglite, close } = await openEmbeddedPostgres(dataDir);
  atEnd(close);
  return pglite;
}

test('a copy opens at one moment, though tables change and a checkpoint drops the log meanwhile', async () => {
  const { DATA_DIR } = await sandbox({ embedded: true });
  const source = await open(DATA_DIR);
  await source.exec(`
    create table debits as select id, 0 as amount from generate_series(0, 4999) id;
    create table credits as table debits;
    create index on debits (id); create index on credits (id); checkpoint`);
  let moves = 0;
  const move = () =>
    source.exec(`
      update debits set amount = amount - 1 where id = ${(++moves * 997) % 5000};
      update credits set amount = amount + 1 where id = ${(moves * 499) % 5000}`);
  await move();

  const target = folder();
  const copy = join(target, 'database');
  let copied = false;
  let movesAtCheckpoint;
  const copying = copyCluster(join(DATA_DIR, 'database'), copy).finally(
    () => (copied = true),
  );
  for (let turn = 0; !copied; turn++) {
    if (turn % 20 === 0) await move();
    // By then the copy holds the tables and the control file, and none of the log.
    if (!movesAtCheckpoint && existsSync(join(copy, 'pg_logical'))) {
      await source.exec('select pg_switch_wal(); checkpoint');
      movesAtCheckpoint = moves;
    }
    await nextTurn();
  }
  await copying;

  const { rows } = await (
    await open(target)
  ).query<{ debit: number; credit: number }>(`
    select (select sum(amount) from debits)::int as debit, (select sum(amount) from credits)::int as credit`);
  expect(rows[0].credit).toBeGreaterThanOrEqual(movesAtCheckpoint);
  expect(rows[0].debit).toBe(-rows[0].credit);
}, 300_000);
