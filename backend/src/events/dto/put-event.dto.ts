import {
  type Role,
  ROLES,
  VISIBILITIES,
  type Visibility,
} from '@event-photo-sales/contract';
import {
  BooleanField,
  ChoiceField,
  DayField,
  InstantField,
  NestedField,
  TextField,
  TimeZoneField,
  UrlField,
  WebsiteIdField,
} from '../../common/fields';

class MemberDto {
  @WebsiteIdField() userId!: string;
  @ChoiceField(ROLES) role!: Role;
}

export class PutEventDto {
  @TextField(200) name!: string;
  @DayField() startDate!: string;
  @DayField() endDate!: string;
  @TimeZoneField() timeZone!: string;
  @ChoiceField(VISIBILITIES) visibility!: Visibility;
  @UrlField() galleryUrl!: string;
  @NestedField(MemberDto, { list: 500 }) members!: MemberDto[];
  @InstantField({ optional: true }) endsAt?: string;
  @BooleanField({ optional: true }) faceMatching?: boolean;
}
