import sql, { raw, type Sql } from 'sql-template-tag';

/** The owner of a whole event's rows in the ledger. */
export const TEAM = '*';

/**
 * Whose money a user sees, as one rule for every screen: the team's rows of
 * the events they organize, and their own rows of all others, left ones too.
 */
export class Books {
  constructor(
    readonly userId: string,
    readonly organized: readonly string[],
    /** Every event that they are still a member of. */
    readonly joined: readonly string[],
  ) {}

  ownerIn(eventId: string): string {
    return this.organized.includes(eventId) ? TEAM : this.userId;
  }

  /** The user's rows of a ledger table, to select from. Each half has its own index. */
  rowsOf(table: 'ledger_quarters' | 'ledger_totals'): Sql {
    return sql`(
      select * from ${raw(table)} where owner = '*' and event_id = any(${this.organized})
      union all
      select * from ${raw(table)} where owner <> '*' and owner = ${this.userId} and event_id <> all(${this.organized}))`;
  }

  /** These events with the owner to read in each, as `book (event_id, owner)`. */
  table(eventIds: readonly string[]): Sql {
    return sql`unnest(${eventIds}::text[], ${eventIds.map((id) => this.ownerIn(id))}::text[]) as book (event_id, owner)`;
  }
}
