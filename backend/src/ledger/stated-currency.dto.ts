import { patternField } from '../common/fields';

const CurrencyField = patternField(
  'a code of three letters, such as EUR',
  /^[A-Za-z]{3}$/,
);

/** What every body that holds money extends. Check it with `requireCurrency`. */
export class StatedCurrencyDto {
  @CurrencyField({ optional: true }) currency?: string;
}
