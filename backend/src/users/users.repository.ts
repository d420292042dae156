import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';

@Injectable()
export class UsersRepository {
  constructor(private readonly db: Database) {}

  /** Hops along the index, so it reads one row per kind. */
  async oneHashOfEachKind(exceptKindOf: string): Promise<string[]> {
    const rows = await this.db.rows<{ hash: string }>(sql`
      with recursive kinds (kind, hash) as (
        (select password_kind, password_hash from users
         where password_kind is not null order by password_kind limit 1)
        union all
        select later.* from kinds, lateral (
          select password_kind, password_hash from users
          where password_kind > kind order by password_kind limit 1
        ) later
      )
      select hash from kinds
      where kind is distinct from (select password_kind from users where id = ${exceptKindOf})`);
    return rows.map(({ hash }) => hash);
  }
}
