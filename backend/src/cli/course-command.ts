import type { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { OperatorError } from '../common/operator-error';
import { otherFormatFault } from '../scouting/gpx/other-format';
import { type ApiOptions, putAsWebsite } from './website-client';

interface CourseOptions extends ApiOptions {
  id: string;
  start: string;
  pace: string;
  fastest?: string;
  slowest?: string;
  track?: string[];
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

async function importCourse(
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
    track: options.track,
  };
  // Sent as JSON, a binary file may grow past the API's limit, and be refused for its size instead.
  const fault = otherFormatFault(course.gpx);
  if (fault) throw new OperatorError(fault);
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

export function declareCourseImport(command: Command): void {
  command
    .requiredOption(
      '--start <instant>',
      'the start, such as 2027-06-13T08:00+02:00',
    )
    .requiredOption('--pace <min/km>', 'the typical pace, such as 6:30 or 6.5')
    .option('--fastest <min/km>', "the fastest runner's pace")
    .option('--slowest <min/km>', "the slowest runner's pace")
    .option('--id <course-id>', 'tells several courses apart', 'main')
    .option(
      '--track <name>',
      'the track to use, by name or number; repeat it to join several',
      (track, earlier: string[] = []) => [...earlier, track],
    )
    .action(importCourse);
}
