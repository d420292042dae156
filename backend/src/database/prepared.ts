import { type RawValue, Sql } from 'sql-template-tag';

export class PreparedSql extends Sql {}

/**
 * Like `sql`, but parsed and planned once for each connection, which is most of
 * the cost of a short statement: the website waits about 1.3x as long for an
 * order's answer without it. Only for a fixed text that finds its rows by key:
 * its plan is kept, whatever the values, until its tables are analysed.
 */
export const prepared = (
  strings: readonly string[],
  ...values: RawValue[]
): Sql => new PreparedSql(strings, values);
