import {
  MAX_SPOT_NAME,
  MAX_SPOTS,
  type NewSpot,
  type PlanEdit,
  type SpotMove,
} from '@event-photo-sales/contract';
import {
  DayField,
  IntegerField,
  NestedField,
  TextField,
  WebsiteIdField,
} from '../../common/fields';
import { PointDto } from './position.dto';

const OrderField = (optional = false) =>
  IntegerField(0, 1_000_000, { optional });

export class PutSpotDto extends PointDto {
  @TextField(MAX_SPOT_NAME) name!: string;
  @DayField() day!: string;
  @WebsiteIdField({ optional: true }) assigneeId?: string;
  @OrderField(true) order?: number;
}

class NewSpotDto extends PointDto implements NewSpot {
  @WebsiteIdField() id!: string;
  @TextField(MAX_SPOT_NAME) name!: string;
  @DayField() day!: string;
  @WebsiteIdField() assigneeId!: string;
  @OrderField() order!: number;
}

class SpotMoveDto implements SpotMove {
  @WebsiteIdField() id!: string;
  @OrderField(true) order?: number;
  @DayField({ optional: true }) day?: string;
  @WebsiteIdField({ optional: true }) assigneeId?: string;
  @DayField() seenDay!: string;
  @WebsiteIdField({ optional: true }) seenAssigneeId?: string;
}

export class PlanEditDto implements PlanEdit {
  @NestedField(NewSpotDto, { optional: true }) add?: NewSpotDto;
  @NestedField(SpotMoveDto, { optional: true, list: MAX_SPOTS })
  moves?: SpotMoveDto[];
  @WebsiteIdField({ optional: true }) removeId?: string;
}
