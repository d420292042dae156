import { type Locale, LOCALES, MAX_BIB } from '@event-photo-sales/contract';
import {
  ChoiceField,
  EmailField,
  IntegerField,
  NestedField,
} from '../../common/fields';

export class RunnerDto {
  @IntegerField(0, MAX_BIB) bib!: number;
  @EmailField({ optional: true }) email?: string;
  @ChoiceField(LOCALES, { optional: true }) locale?: Locale;
}

export class PutRunnersDto {
  @NestedField(RunnerDto, { list: 100_000 }) runners!: RunnerDto[];
}
