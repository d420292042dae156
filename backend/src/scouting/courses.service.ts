import { type LatLng, measureLine } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import type { PutCourseDto } from './dto/course.dto';
import { hasFix } from './gpx/points';
import { readGpx } from './gpx/read-gpx';
import { PlanChanges } from './plan-changes';
import { PlanRepository } from './plan.repository';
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
    private readonly plans: PlanRepository,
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
      await this.changes.requireRoom('courses', eventId, [id], MAX_COURSES);
      return this.plans.saveCourse({
        eventId,
        id,
        name: dto.name ?? null,
        polyline,
        kms,
        south: Math.min(...lats),
        west: Math.min(...lngs),
        north: Math.max(...lats),
        east: Math.max(...lngs),
        startTime: new Date(dto.startTime),
        pace,
        fastestPace: fastest,
        slowestPace: slowest,
      });
    });
    return { id, lengthKm };
  }
}
