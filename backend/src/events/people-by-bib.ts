import { ApiError } from '../common/api-error';
import type { RunnerDto } from './dto/put-runners.dto';
import type { Person } from './runner.entity';

const MAX_EMAILS_PER_BIB = 1_000;

export interface BibPeople {
  bib: number;
  people: Person[];
}

/** A start list as the table `runners` keeps it: each bib once, and each of its emails once. */
export function peopleByBib(runners: RunnerDto[]): BibPeople[] {
  const teams = new Map<number, Map<Person['email'], Person>>();
  for (const { bib, email, locale } of runners) {
    const team = teams.get(bib) ?? new Map<Person['email'], Person>();
    team.set(email, { email, locale: team.get(email)?.locale ?? locale });
    teams.set(bib, team);
    if (team.size > MAX_EMAILS_PER_BIB)
      throw new ApiError(
        'invalid',
        `runners.bib: ${bib} comes with over ${MAX_EMAILS_PER_BIB} emails`,
      );
  }
  return [...teams].map(([bib, team]) => ({ bib, people: [...team.values()] }));
}
