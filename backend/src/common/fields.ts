import { isTimeZone, normalizeEmail } from '@event-photo-sales/contract';
import { applyDecorators, type Type as Class } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform, Type } from 'class-transformer';
import {
  isEmail,
  isISO8601,
  IsOptional,
  isURL,
  ValidateBy,
  ValidateNested,
} from 'class-validator';

export interface FieldOptions {
  optional?: boolean;
  /** Makes the field a list of at most this many. */
  list?: number;
}

interface Rule {
  expected: string;
  accepts: (value: unknown) => boolean;
  schema: object;
  /** Applied before the check: a query string holds only text. */
  read?: (value: unknown) => unknown;
}

/** Declares a field once, for validation and for the OpenAPI document. */
export function Field(
  { expected, accepts, schema, read }: Rule,
  { optional, list }: FieldOptions = {},
) {
  const validate = (value: unknown) =>
    list
      ? Array.isArray(value) && value.length <= list && value.every(accepts)
      : accepts(value);
  const message = `$property must be ${list ? `a list of at most ${list}, each ` : ''}${expected}`;
  const shape =
    list && !('isArray' in schema)
      ? { type: 'array', items: schema, maxItems: list }
      : schema;
  return applyDecorators(
    ApiProperty({ ...shape, required: !optional }),
    ValidateBy({ name: 'field', validator: { validate } }, { message }),
    Transform(({ value }: { value: unknown }) => {
      if (value === null) return undefined;
      if (!read) return value;
      return Array.isArray(value) ? value.map(read) : read(value);
    }),
    ...(optional ? [IsOptional()] : []),
  );
}

export function stringField(
  expected: string,
  accepts: (text: string) => boolean,
  schema: object,
  read?: (text: string) => string,
) {
  const rule: Rule = {
    expected,
    // PostgreSQL stores neither a NUL nor half of a surrogate pair.
    accepts: (value) =>
      typeof value === 'string' && !/[\0\p{Cs}]/u.test(value) && accepts(value),
    schema: { type: 'string', ...schema },
    read:
      read && ((value) => (typeof value === 'string' ? read(value) : value)),
  };
  return (options?: FieldOptions) => Field(rule, options);
}

export const patternField = (
  expected: string,
  pattern: RegExp,
  read?: (text: string) => string,
) =>
  stringField(
    expected,
    (text) => pattern.test(text),
    { pattern: pattern.source },
    read,
  );

const YEARS = 'in the years 1971 to 2999';
const isRealDate = (text: string) =>
  text >= '1971' && text < '3000' && isISO8601(text, { strict: true });
const INSTANT =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

/** An id that the website may use. The demo's ids hold a dot, so they cannot collide. */
export const WebsiteIdField = patternField(
  '1 to 64 of A-Z, a-z, 0-9, _ and -',
  /^[\w-]{1,64}$/,
);
/** Any id that the app may see. */
export const IdField = patternField(
  'an id of 1 to 100 letters, digits, _, . and -',
  /^[\w.-]{1,100}$/,
);
export const HashField = patternField(
  'a sha256 in 64 hex digits',
  /^[0-9a-fA-F]{64}$/,
  (text) => text.toLowerCase(),
);
export const MoneyField = patternField(
  'a decimal string such as "20.62", with 0 to 999999999 whole units and at most 9 decimals',
  /^\d{1,9}(\.\d{1,9})?$/,
);
export const DayField = stringField(
  `a day, YYYY-MM-DD, ${YEARS}`,
  (text) => /^\d{4}-\d\d-\d\d$/.test(text) && isRealDate(text),
  { format: 'date' },
);
export const InstantField = stringField(
  `an ISO 8601 instant with an offset, ${YEARS}`,
  (text) =>
    INSTANT.test(text) && isRealDate(text) && !Number.isNaN(Date.parse(text)),
  { format: 'date-time' },
);
export const TimeZoneField = stringField(
  'an IANA time zone, such as Europe/Paris',
  isTimeZone,
  { example: 'Europe/Paris' },
);
export const isEmailAddress = (text: string): boolean =>
  isEmail(text, { require_tld: false });
export const EmailField = stringField(
  'an email address of at most 254 characters, 64 before the @',
  isEmailAddress,
  { format: 'email' },
  normalizeEmail,
);
export const UrlField = stringField(
  'an http or https address of at most 2084 characters',
  (text) =>
    isURL(text, {
      protocols: ['http', 'https'],
      require_protocol: true,
      require_tld: false,
    }),
  { format: 'uri' },
);

export const TextField = (maxLength: number, options?: FieldOptions) =>
  stringField(
    `text of 1 to ${maxLength} characters`,
    (text) => text.length > 0 && text.length <= maxLength,
    { maxLength },
  )(options);

export const ChoiceField = (
  choices: readonly string[],
  options?: FieldOptions,
) =>
  stringField(
    `one of ${choices.join(', ')}`,
    (text) => choices.includes(text),
    { enum: choices },
  )(options);

const numberField =
  (type: 'integer' | 'number') =>
  (minimum: number, maximum: number, options?: FieldOptions) =>
    Field(
      {
        expected: `a ${type === 'integer' ? 'whole ' : ''}number from ${minimum} to ${maximum}`,
        accepts: (value) =>
          typeof value === 'number' &&
          value >= minimum &&
          value <= maximum &&
          (type === 'number' || Number.isInteger(value)),
        schema: { type, minimum, maximum },
        read: (value) =>
          typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value)
            ? Number(value)
            : value,
      },
      options,
    );

export const IntegerField = numberField('integer');
export const NumberField = numberField('number');

export const BooleanField = (options?: FieldOptions) =>
  Field(
    {
      expected: 'true or false',
      accepts: (value) => typeof value === 'boolean',
      schema: { type: 'boolean' },
      read: (value) =>
        value === 'true' || value === 'false' ? value === 'true' : value,
    },
    options,
  );

const NESTED_LISTS = Symbol('nested lists');

export const nestedListsOf = (owner: object) =>
  (Reflect.getMetadata(NESTED_LISTS, owner) ?? []) as {
    field: string;
    type: Class;
    maxLength: number;
  }[];

export const NestedField = (type: Class, options: FieldOptions = {}) =>
  applyDecorators(
    Field(
      {
        expected: 'an object',
        accepts: (value) => value instanceof type,
        schema: { type, isArray: !!options.list },
      },
      options,
    ),
    Type(() => type),
    ValidateNested(),
    (target: object, field?: string | symbol) => {
      if (!options.list) return;
      const list = { field, type, maxLength: options.list };
      const lists = [...nestedListsOf(target.constructor), list];
      Reflect.defineMetadata(NESTED_LISTS, lists, target.constructor);
    },
  );
