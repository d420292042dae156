import { type LatLng, measureLine } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { PutCourseDto } from './dto/course.dto';
import { hasFix } from './gpx/points';
import { readGpx } from './gpx/read-gpx';
import { PlanChanges } from './plan-changes';
import { thinLine } from './thin-line';

const MAX_COURSES = 30;
const MAX_LENGTH_KM = 5_000;

const invalid = (message: string) => new ApiError('invalid', message);

async function pointsOf({
  gpx,
  polyline,
  track,
}: PutCourseDto): Promise<LatLng[]> {
  if (gpx !== undefined && !polyline) return readGpx(gpx, [track ?? []].flat());
  if (!polyline || gpx !== undefined)
    throw invalid('Send either gpx or polyline');
  if (track !== undefined) throw invalid('track goes with gpx, not polyline');
  return polyline.filter(hasFix);
}

/** The maps, the bounds and the pass times would all go the long way round the Earth. */
function refuseDateLine(points: LatLng[]): void {
  const crossing = points.findIndex(
    ([, lng], index) =>
      index > 0 && Math.abs(lng - points[index - 1]![1]) > 180,
  );
  if (crossing > 0)
    throw invalid(
      `The course crosses longitude 180° after point ${crossing}, which is not supported. Send the part on each side as a course of its own.`,
    );
}

@Injectable()
export class CoursesService {
  constructor(
    private readonly db: Database,
    private readonly changes: PlanChanges,
  ) {}

  async put(
    eventId: string,
    id: string,
    dto: PutCourseDto,
  ): Promise<{ id: string; lengthKm: number }> {
    const { paceMinPerKm: pace } = dto;
    const fastest = dto.fastestPaceMinPerKm ?? pace;
    const slowest = dto.slowestPaceMinPerKm ?? pace;
    if (fastest > pace)
      throw invalid('fastestPaceMinPerKm must not be over paceMinPerKm');
    if (slowest < pace)
      throw invalid('slowestPaceMinPerKm must not be under paceMinPerKm');
    const points = await pointsOf(dto);
    refuseDateLine(points);
    const { polyline, kms } = thinLine(measureLine(points));
    const lengthKm = kms.at(-1) ?? 0;
    if (!lengthKm || lengthKm > MAX_LENGTH_KM)
      throw invalid(
        `${dto.polyline ? 'polyline' : 'gpx'} is ${lengthKm} km long: a course is over 0 and at most ${MAX_LENGTH_KM} km`,
      );
    const lats = polyline.map(([lat]) => lat);
    const lngs = polyline.map(([, lng]) => lng);
    await this.changes.make(eventId, async () => {
      await this.changes.requireRoom('courses', eventId, id, MAX_COURSES);
      return this.db.run(sql`
        insert into courses values (
          ${eventId}, ${id}, ${dto.name}, ${JSON.stringify(polyline)}, ${JSON.stringify(kms)},
          ${Math.min(...lats)}, ${Math.min(...lngs)}, ${Math.max(...lats)}, ${Math.max(...lngs)},
          ${new Date(dto.startTime)}, ${pace}, ${fastest}, ${slowest})
        on conflict (event_id, id) do update set
          name = excluded.name, polyline = excluded.polyline, kms = excluded.kms,
          south = excluded.south, west = excluded.west, north = excluded.north, east = excluded.east,
          start_time = excluded.start_time, pace = excluded.pace,
          fastest_pace = excluded.fastest_pace, slowest_pace = excluded.slowest_pace
        where courses is distinct from excluded`);
    });
    return { id, lengthKm };
  }
}
