import {
  FEED_FILTERS,
  type FeedFilter,
  type FeedQuery,
} from '@event-photo-sales/contract';
import {
  BooleanField,
  ChoiceField,
  DayField,
  TextField,
  TimeZoneField,
} from '../../common/fields';

export class TodayQueryDto implements FeedQuery {
  @TimeZoneField() timeZone!: string;
  @DayField({ optional: true }) date?: string;
  @BooleanField({ optional: true }) fold?: boolean;
  @ChoiceField(FEED_FILTERS, { optional: true }) filter?: FeedFilter;
  @TextField(200, { optional: true }) cursor?: string;
}
