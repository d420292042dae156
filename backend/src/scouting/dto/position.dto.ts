import {
  type LocationFix,
  MAX_BIB,
  type RunnerPosition,
} from '@event-photo-sales/contract';
import {
  InstantField,
  IntegerField,
  NestedField,
  NumberField,
} from '../../common/fields';

export class PointDto {
  @NumberField(-90, 90) lat!: number;
  @NumberField(-180, 180) lng!: number;
}

export class LocationFixDto extends PointDto implements LocationFix {
  @InstantField() at!: string;
}

class RunnerPositionDto extends LocationFixDto implements RunnerPosition {
  @IntegerField(0, MAX_BIB) bib!: number;
}

export class PutRunnerPositionsDto {
  @NestedField(RunnerPositionDto, { list: 10_000 })
  positions!: RunnerPositionDto[];
}

export class RunnerPositionsQuery {
  @InstantField({ optional: true }) at?: string;
}
