import type { Locale, Visibility } from '@event-photo-sales/contract';
import { readFile } from 'node:fs/promises';
import { OperatorError } from '../common/operator-error';
import type { PutEventDto } from '../events/dto/put-event.dto';
import type { PutUserDto } from '../users/dto/put-user.dto';
import { readPassword } from './read-password';
import type { ColumnChoices } from './start-list';
import { type ApiOptions, putAsWebsite } from './website-client';

interface UserOptions extends ApiOptions {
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

interface EventOptions extends ApiOptions {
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

export async function importRunners(
  eventId: string,
  file: string,
  options: ApiOptions & ColumnChoices,
): Promise<void> {
  // Its email check loads the API's validation, which the other commands do without.
  const { readStartList } = await import('./start-list');
  const runners = readStartList(await readFile(file), options);
  console.error(`Sending ${runners.length} runners…`);
  await putAsWebsite(['events', eventId, 'runners'], { runners }, options);
  console.log(
    `Start list of ${eventId} saved. Runners: ${runners.length}, with an email: ${runners.filter((runner) => runner.email).length}`,
  );
}

interface CourseOptions extends ApiOptions {
  id: string;
  start: string;
  pace: string;
  fastest?: string;
  slowest?: string;
}

function readPace(option: string, text?: string): number | undefined {
  if (text === undefined) return undefined;
  const [, minutes, seconds] = /^(\d+):([0-5]\d)$/.exec(text) ?? [];
  const pace = minutes
    ? Number(minutes) + Number(seconds) / 60
    : Number(text.replace(',', '.'));
  if (!(pace > 0))
    throw new OperatorError(
      `--${option} must be minutes per km, such as 6:30 or 6.5`,
    );
  return pace;
}

export async function importCourse(
  eventId: string,
  file: string,
  options: CourseOptions,
): Promise<void> {
  const course = {
    startTime: options.start,
    paceMinPerKm: readPace('pace', options.pace),
    fastestPaceMinPerKm: readPace('fastest', options.fastest),
    slowestPaceMinPerKm: readPace('slowest', options.slowest),
    gpx: await readFile(file, 'utf8'),
  };
  console.error(`Sending ${file}…`);
  const { lengthKm } = await putAsWebsite<{ lengthKm: number }>(
    ['events', eventId, 'courses', options.id],
    course,
    options,
  );
  console.log(
    `Course ${options.id} of ${eventId} saved: ${lengthKm.toFixed(1)} km`,
  );
}
