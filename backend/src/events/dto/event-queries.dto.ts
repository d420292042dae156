import {
  VISIBILITIES,
  type Visibility,
  type VisibilityChange,
} from '@event-photo-sales/contract';
import { ChoiceField, WebsiteIdField } from '../../common/fields';

export class VisibilityDto implements VisibilityChange {
  @ChoiceField(VISIBILITIES) visibility!: Visibility;
}

export class PublicEventsQuery {
  @WebsiteIdField({ optional: true }) cursor?: string;
}
