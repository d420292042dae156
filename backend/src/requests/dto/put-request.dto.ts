import {
  type Locale,
  LOCALES,
  MAX_BIB,
  REQUEST_KINDS,
  type RequestKind,
} from '@event-photo-sales/contract';
import {
  ChoiceField,
  EmailField,
  IntegerField,
  WebsiteIdField,
} from '../../common/fields';

export class PutRequestDto {
  @WebsiteIdField() eventId!: string;
  @WebsiteIdField() photoId!: string;
  @IntegerField(0, MAX_BIB) bib!: number;
  @ChoiceField(REQUEST_KINDS) kind!: RequestKind;
  @EmailField() email!: string;
  @ChoiceField(LOCALES, { optional: true }) locale?: Locale;
  @ChoiceField(['pending', 'resolved_by_staff'], { optional: true }) state?:
    'pending' | 'resolved_by_staff';
}
