import {
  hasTeamView,
  sum,
  type TeamMember,
  type TeamShares,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Membership } from '../access/access.decorator';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { TEAM } from '../ledger/books';
import { Settings } from '../settings/settings';

type ShareRow = Omit<TeamMember, 'eventId' | 'shareNet'> & { net: number };

@Injectable()
export class TeamSharesService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  /** People who have left keep their line, so that the shares add up. */
  async of({ eventId, role }: Membership): Promise<TeamShares> {
    const rows = await this.db.rows<ShareRow>(sql`
      select owner as "userId", max(role) as role, sum(photos) as "photoCount", sum(net) as net,
        (select display_name from users where id = owner) as name
      from (
        select user_id as owner, role, 0 as photos, 0 as net from members where event_id = ${eventId}
        union all
        select photographer_id, null, photos, 0 from photo_counts where event_id = ${eventId} and photos > 0
        union all
        select owner, null, 0, net from ledger_totals where event_id = ${eventId}
      ) parts
      group by owner order by net desc, "photoCount" desc, owner`);
    const people = rows.filter((row) => row.userId !== TEAM);
    if (
      !hasTeamView({
        role,
        memberCount: people.filter((person) => person.role).length,
      })
    )
      throw new ApiError(
        'forbidden',
        'Only an organizer or a team sees team shares',
      );

    const currency = this.settings.CURRENCY;
    const total = rows.find((row) => row.userId === TEAM)?.net ?? 0;
    return {
      currency,
      net: toMoney(total, currency),
      members: people.map(({ net, ...person }) => ({
        ...person,
        eventId,
        shareNet: toMoney(net, currency),
      })),
      unassignedNet: toMoney(
        total - sum(people.map((person) => person.net)),
        currency,
      ),
    };
  }
}
