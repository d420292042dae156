import type { LatLng } from '@event-photo-sales/contract';
import {
  Field,
  InstantField,
  NumberField,
  stringField,
  TextField,
} from '../../common/fields';
import { isPoint, MAX_COURSE_POINTS } from '../read-gpx';

const GpxField = stringField("a GPX file's text", () => true, {});
const PaceField = (optional = false) => NumberField(0.5, 120, { optional });
const PolylineField = () =>
  Field(
    {
      expected: '[lat, lng], from -90 to 90 and from -180 to 180',
      accepts: isPoint,
      schema: { type: 'array', items: { type: 'number' } },
    },
    { optional: true, list: MAX_COURSE_POINTS },
  );

export class PutCourseDto {
  @GpxField({ optional: true }) gpx?: string;
  @PolylineField() polyline?: LatLng[];
  @TextField(200, { optional: true }) name?: string;
  @InstantField() startTime!: string;
  @PaceField() paceMinPerKm!: number;
  @PaceField(true) fastestPaceMinPerKm?: number;
  @PaceField(true) slowestPaceMinPerKm?: number;
}
