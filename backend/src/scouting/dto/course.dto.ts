import type { LatLng } from '@event-photo-sales/contract';
import {
  Field,
  InstantField,
  NumberField,
  TextField,
} from '../../common/fields';
import { isPoint, MAX_COURSE_POINTS } from '../gpx/points';

const MAX_CHOSEN_TRACKS = 100;

// Not a stringField: the text is never stored, and a binary file must get as far as being named.
const GpxField = () =>
  Field(
    {
      expected: "a GPX file's text",
      accepts: (value) => typeof value === 'string',
      schema: { type: 'string' },
    },
    { optional: true },
  );
const TrackField = () =>
  Field(
    {
      expected: `a track's name or number of at most 1000 characters, or a list of at most ${MAX_CHOSEN_TRACKS}`,
      read: (value) => (typeof value === 'number' ? String(value) : value),
      accepts(value) {
        const choices = [value].flat();
        return (
          choices.length <= MAX_CHOSEN_TRACKS &&
          choices.every(
            (choice) =>
              typeof choice === 'string' && /^.{1,1000}$/s.test(choice),
          )
        );
      },
      schema: {
        oneOf: [
          { type: 'string' },
          { type: 'array', items: { type: 'string' } },
        ],
      },
    },
    { optional: true },
  );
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
  @GpxField() gpx?: string;
  @TrackField() track?: string | string[];
  @PolylineField() polyline?: LatLng[];
  @TextField(200, { optional: true }) name?: string;
  @InstantField() startTime!: string;
  @PaceField() paceMinPerKm!: number;
  @PaceField(true) fastestPaceMinPerKm?: number;
  @PaceField(true) slowestPaceMinPerKm?: number;
}
