import {
  BooleanField,
  ChoiceField,
  IntegerField,
  patternField,
  stringField,
  TextField,
} from '../common/fields';
import { DEFAULT_DATA_DIR, DEFAULT_PORT } from './places';

const CurrencyField = stringField(
  'an ISO 4217 code, such as EUR',
  (code) => Intl.supportedValuesOf('currency').includes(code),
  {},
);
const DatabaseUrlField = patternField(
  'a postgres:// address',
  /^postgres(ql)?:\/\//,
);
const KeyField = patternField(
  'printable characters with no spaces',
  /^[!-~]+$/,
);

export class Settings {
  @IntegerField(0, 65_535) PORT: number = DEFAULT_PORT;
  /** Every address by default, so that a phone on the same network reaches a development run. */
  @TextField(255) HOST: string = '0.0.0.0';
  @TextField(4096) DATA_DIR: string = DEFAULT_DATA_DIR;
  @DatabaseUrlField({ optional: true }) DATABASE_URL?: string;
  @KeyField({ optional: true }) WEBSITE_KEY?: string;
  @CurrencyField() CURRENCY: string = 'EUR';
  @BooleanField() DEMO: boolean = true;
  /** False leaves background jobs to other processes. */
  @BooleanField() RUN_JOBS: boolean = true;
  /** For each signed-in session. */
  @IntegerField(1, 1e9) REQUESTS_PER_MINUTE: number = 20_000;
  /** How many proxies stand in front, whose X-Forwarded-For is believed. */
  @IntegerField(0, 10) TRUST_PROXY_HOPS: number = 0;
  @ChoiceField(['silent', 'error', 'warn', 'info', 'debug']) LOG_LEVEL: string =
    'info';
}

/** Where an installation's data is. */
export type Storage = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;
