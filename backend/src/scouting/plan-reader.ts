import {
  type Course,
  legsOf,
  type Plan,
  timeSpot,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import type { CourseEntity } from './course.entity';
import { PlanRepository } from './plan.repository';
import { StreetPhotosService } from './street-photos.service';

const toCourse = (course: CourseEntity): Course => ({
  id: course.id,
  eventId: course.eventId,
  name: course.name,
  polyline: course.polyline,
  kms: course.kms,
  lengthKm: course.kms.at(-1)!,
  startTime: toInstant(course.startTime),
  paceMinPerKm: course.pace,
  fastestPaceMinPerKm: course.fastestPace,
  slowestPaceMinPerKm: course.slowestPace,
});

@Injectable()
export class PlanReader {
  constructor(
    private readonly db: Database,
    private readonly plans: PlanRepository,
    private readonly streetPhotos: StreetPhotosService,
  ) {}

  async read(eventId: string): Promise<Plan> {
    const stored = await this.db.snapshot(() => this.stored(eventId));
    const spots = stored.spots.map((spot) => timeSpot(spot, stored));
    return { ...stored, spots, legs: legsOf(spots) };
  }

  private async stored(eventId: string) {
    const head = await this.plans.head(eventId);
    if (!head) throw notFound('event');
    const courses = await this.plans.courses(eventId);
    return {
      ...head,
      endsAt: toInstant(head.endsAt),
      courses: courses.map(toCourse),
      spots: await this.plans.spots(eventId),
      streetPhotos: await this.streetPhotos.list(eventId),
    };
  }
}
