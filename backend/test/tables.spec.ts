import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
const entities = () => Object.values(api.db.em.getMetadata().getAll());

test('the entities declare just what the migrations make', async () => {
  const made = await api.db.rows(sql`
    select relname::text as table, attname::text as column, format_type(atttypid, null) as type, not attnotnull as nullable,
      exists (select from pg_index where indrelid = attrelid and indisprimary and attnum = any(indkey)) as primary
    from pg_attribute join pg_class on oid = attrelid
    where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname <> 'migrations'
      and attnum > 0 and not attisdropped`);
  const columns = entities().flatMap(({ tableName, props }) =>
    props.map(({ fieldNames, columnTypes, nullable, primary }) => ({
      table: tableName,
      column: fieldNames[0],
      type: columnTypes[0],
      nullable: !!nullable,
      primary: !!primary,
    })),
  );
  // PostgreSQL gives each type its one name: "int" is "integer".
  const declared = await api.db.rows(sql`
    select "table", "column", format_type(type::regtype, null) as type, nullable, "primary"
    from json_to_recordset(${JSON.stringify(columns)})
      as ("table" text, "column" text, type text, nullable boolean, "primary" boolean)`);
  const lines = (rows) => rows.map((row) => JSON.stringify(row)).sort();
  expect(lines(declared)).toEqual(lines(made));
});

test('a table is written only from the folder of its entity', () => {
  const root = join(__dirname, '../src');
  const sources = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!spec)\.ts$/.test(file) && !/migrations/.test(file))
    .map((file) => ({
      folder: file.split(/[\\/]/)[0],
      text: readFileSync(join(root, file), 'utf8'),
    }));
  const foldersWith = (pattern) => [
    ...new Set(
      sources.filter(({ text }) => pattern.test(text)).map((s) => s.folder),
    ),
  ];
  const strays = entities().flatMap(({ tableName, className }) => {
    const [owner] = foldersWith(new RegExp(`class ${className}\\b`));
    const write = new RegExp(
      `(insert into|update|delete from) ${tableName}\\b|\\.(insert\\w*|upsert\\w*|native\\w+|create|qb)\\(\\s*${className}\\b`,
    );
    return foldersWith(write)
      .filter((folder) => folder !== owner)
      .map((folder) => `${folder} writes ${tableName}, which is ${owner}'s`);
  });
  expect(strays).toEqual([]);
});
