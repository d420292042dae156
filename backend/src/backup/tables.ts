import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { escapeIdentifier } from 'pg';
import sql, { raw } from 'sql-template-tag';
import type { Database } from '../database/database';

const BATCH_ROWS = 1_000;
const BATCH_CHARACTERS = 4_000_000;

const named = (table: string) => raw(escapeIdentifier(table));

export async function listTables(db: Database): Promise<string[]> {
  const tables = await db.rows<{ name: string }>(sql`
    select tablename::text as name from pg_tables
    where schemaname = current_schema() and tablename <> 'migrations' order by 1`);
  return tables.map((table) => table.name);
}

/**
 * Runs `load` with no foreign keys and no plain indexes, then makes them again, as pg_restore
 * does: once over a table is far quicker than once a row. Needs an open transaction.
 */
export async function inBulk(
  db: Database,
  load: () => Promise<void>,
): Promise<void> {
  const parts = await db.rows<{ drop: string; make: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as make
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index join pg_class on oid = indexrelid
    where not indisunique and relnamespace = current_schema()::regnamespace`);
  for (const { drop } of parts) await db.execute(drop);
  await load();
  for (const { make } of parts) await db.execute(make);
}

/** Needs an open transaction. Returns the number of rows. */
export async function saveTable(
  db: Database,
  table: string,
  file: string,
  onRows: (count: number) => void,
): Promise<number> {
  let total = 0;
  async function* lines() {
    for (;;) {
      const rows = await db.rows<{ line: string }>(
        raw(`fetch ${BATCH_ROWS} from saved`),
      );
      if (!rows.length) return;
      total += rows.length;
      onRows(rows.length);
      yield rows.map((row) => `${row.line}\n`).join('');
    }
  }
  await db.run(
    sql`declare saved no scroll cursor for select to_jsonb(t.*)::text as line from ${named(table)} t`,
  );
  await pipeline(lines(), createGzip({ level: 3 }), createWriteStream(file));
  await db.run(sql`close saved`);
  return total;
}

/** Replaces the table's rows. Returns how many it loaded. */
export async function loadTable(
  db: Database,
  table: string,
  file: string,
  onRows: (count: number) => void,
): Promise<number> {
  const columns = await db.rows<{ name: string; sequence: string | null }>(sql`
    select attname::text as name, pg_get_serial_sequence(attrelid::regclass::text, attname) as sequence
    from pg_attribute
    where attrelid = ${escapeIdentifier(table)}::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  const list = raw(
    columns.map((column) => escapeIdentifier(column.name)).join(),
  );
  let total = 0;
  let batch = '';
  const flush = async () => {
    const count = await db.run(sql`
      insert into ${named(table)} (${list}) overriding system value
      select ${list} from jsonb_populate_recordset(null::${named(table)}, ${`[${batch.slice(1)}]`})`);
    total += count;
    onRows(count);
    batch = '';
  };
  // What triggers keep is in the backup already.
  await db.run(sql`alter table ${named(table)} disable trigger user`);
  await db.run(sql`delete from ${named(table)}`);
  await pipeline(createReadStream(file), createGunzip(), async (text) => {
    for await (const line of createInterface({
      input: text as NodeJS.ReadableStream,
    })) {
      batch += `,${line}`;
      if (batch.length > BATCH_CHARACTERS) await flush();
    }
  });
  await flush();
  await db.run(sql`alter table ${named(table)} enable trigger user`);
  for (const { name, sequence } of columns) {
    if (sequence)
      await db.run(
        sql`select setval(${sequence}, max(${named(name)})) from ${named(table)}`,
      );
  }
  return total;
}
