import type { Locale, Visibility } from '@event-photo-sales/contract';
import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../common/operator-error';
import type { PutEventDto } from '../events/dto/put-event.dto';
import type { PutUserDto } from '../users/dto/put-user.dto';
import { readPassword } from './read-password';
import type { ColumnChoices } from './start-list';
import { type ApiOptions, putAsWebsite } from './website-client';

export interface UserOptions extends ApiOptions {
  email: string;
  name: string;
  locale: Locale;
}

export async function addUser(
  id: string,
  { email, name, locale, ...api }: UserOptions,
): Promise<void> {
  const user: PutUserDto = {
    email,
    displayName: name,
    locale,
    password: await readPassword(),
  };
  await putAsWebsite(['users', id], user, api);
  console.log(`User ${id} can sign in as ${email}`);
}

export interface EventOptions extends ApiOptions {
  name: string;
  start: string;
  end?: string;
  timeZone: string;
  galleryUrl: string;
  visibility: Visibility;
  photographer?: string[];
  organizer?: string[];
  faceMatching?: boolean;
}

export async function addEvent(
  id: string,
  {
    url,
    start,
    end = start,
    photographer = [],
    organizer = [],
    ...fields
  }: EventOptions,
): Promise<void> {
  const members: PutEventDto['members'] = [
    ...photographer.map((userId) => ({
      userId,
      role: 'photographer' as const,
    })),
    ...organizer.map((userId) => ({ userId, role: 'organizer' as const })),
  ];
  if (!members.length)
    throw new OperatorError('Name the team with --photographer or --organizer');
  await putAsWebsite(
    ['events', id],
    {
      ...fields,
      startDate: start,
      endDate: end,
      members,
    } satisfies PutEventDto,
    { url },
  );
  console.log(`Event ${id} saved. Members: ${members.length}`);
}

const MAX_LIST_MEGABYTES = 100;

export type RunnersOptions = ApiOptions & ColumnChoices;

export async function importRunners(
  eventId: string,
  file: string,
  options: RunnersOptions,
): Promise<void> {
  // Its email check loads the API's validation, which the other commands do without.
  const { readStartList } = await import('./start-list');
  if ((await stat(file)).size > MAX_LIST_MEGABYTES * 1e6)
    throw new OperatorError(
      `${file} is over ${MAX_LIST_MEGABYTES} MB. Take out the columns that are not needed.`,
    );
  const { runners, source, warnings } = readStartList(
    await readFile(file),
    options,
  );
  console.log(source);
  for (const warning of warnings) console.error(`warning: ${warning}`);
  const { runnerCount } = await putAsWebsite<{ runnerCount: number }>(
    ['events', eventId, 'runners'],
    { runners },
    options,
  );
  const emailed = runners.filter((runner) => runner.email);
  const bibCount = new Set(emailed.map((runner) => runner.bib)).size;
  const shared =
    emailed.length > bibCount
      ? ` (${emailed.length} emails, as some bibs have several)`
      : '';
  console.log(
    `Start list of ${eventId} saved. Runners: ${runnerCount}, with an email: ${bibCount}${shared}`,
  );
}
