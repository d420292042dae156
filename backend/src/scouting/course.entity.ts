import type { LatLng } from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'courses' })
export class CourseEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text', nullable: true }) name!: string | null;
  @Property({ type: 'json' }) polyline!: LatLng[];
  /** How far along the course each point of the polyline is. */
  @Property({ type: 'json' }) kms!: number[];
  /** The polyline's bounds, near which the team may ask for map tiles. */
  @Property({ type: 'double' }) south!: number;
  @Property({ type: 'double' }) west!: number;
  @Property({ type: 'double' }) north!: number;
  @Property({ type: 'double' }) east!: number;
  @Property({ type: 'datetime' }) startTime!: Date;
  /** The paces are in minutes per km. This one is the pack's. */
  @Property({ type: 'double' }) pace!: number;
  @Property({ type: 'double' }) fastestPace!: number;
  @Property({ type: 'double' }) slowestPace!: number;
}
