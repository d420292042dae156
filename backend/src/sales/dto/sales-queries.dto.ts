import type {
  SalesOrdersQuery,
  SalesQuery,
  SalesWeekQuery,
} from '@event-photo-sales/contract';
import {
  DayField,
  IdField,
  TextField,
  TimeZoneField,
} from '../../common/fields';

export class SalesQueryDto implements SalesQuery {
  @IdField({ optional: true }) eventId?: string;
}

export class SalesWeekQueryDto extends SalesQueryDto implements SalesWeekQuery {
  @TimeZoneField() timeZone!: string;
  @DayField({ optional: true }) until?: string;
}

export class SalesOrdersQueryDto
  extends SalesQueryDto
  implements SalesOrdersQuery
{
  @TimeZoneField() timeZone!: string;
  @DayField({ optional: true }) date?: string;
  @TextField(200, { optional: true }) cursor?: string;
}
