import {
  hasTeamView,
  sum,
  type TeamShares,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import type { Membership } from '../access/access.decorator';
import { ApiError } from '../common/api-error';
import { TEAM } from '../ledger/books';
import { Settings } from '../settings/settings';
import { EventsRepository } from './events.repository';

@Injectable()
export class TeamSharesService {
  constructor(
    private readonly events: EventsRepository,
    private readonly settings: Settings,
  ) {}

  /** People who have left keep their line, so that the shares add up. */
  async of({ eventId, role }: Membership): Promise<TeamShares> {
    const rows = await this.events.shares(eventId);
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
