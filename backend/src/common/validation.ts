import {
  type ArgumentMetadata,
  type Type,
  type ValidationError,
  ValidationPipe,
} from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { isObject, validateSync } from 'class-validator';
import { setImmediate } from 'node:timers/promises';
import { ApiError } from './api-error';
import { nestedListsOf } from './fields';

/** One sentence per field at fault, each starting with the field's path. */
export function describeFaults(
  errors: ValidationError[],
  parent = '',
): string[] {
  return errors.flatMap(({ property, constraints, children = [] }) => {
    const [message] = Object.values(constraints ?? {});
    return message
      ? [parent + message]
      : describeFaults(children, `${parent}${property}.`);
  });
}

const CHECKS = { whitelist: true, stopAtFirstError: true };
const ITEMS_PER_TURN = 200;

const refusal = (errors: ValidationError[], parent?: string) =>
  new ApiError(
    'invalid',
    describeFaults(errors, parent).slice(0, 10).join('; '),
  );

async function readItems(
  field: string,
  type: Type,
  items: unknown[],
): Promise<object[]> {
  const read: object[] = [];
  for (const [index, item] of items.entries()) {
    if (!isObject(item))
      throw new ApiError('invalid', `${field}.${index} must be an object`);
    const instance = plainToInstance<object, object>(type, item);
    const errors = validateSync(instance, CHECKS);
    if (errors.length) throw refusal(errors, `${field}.${index}.`);
    if (read.push(instance) % ITEMS_PER_TURN === 0) await setImmediate();
  }
  return read;
}

/** Reads a list of objects item by item: sales keep flowing during a long one, and a bad one stops at its first fault. */
class PatientValidationPipe extends ValidationPipe {
  override async transform(
    value: Record<string, unknown> | undefined,
    metadata: ArgumentMetadata,
  ): Promise<unknown> {
    if (metadata.type === 'body' && value === undefined)
      throw new ApiError(
        'invalid',
        'Send a body with Content-Type: application/json',
      );
    const lists = nestedListsOf(metadata.metatype ?? Object).filter(
      ({ field }) => Array.isArray(value?.[field]),
    );
    if (!lists.length) return super.transform(value, metadata);
    const emptied = Object.fromEntries(lists.map(({ field }) => [field, []]));
    const dto = (await super.transform(
      { ...value, ...emptied },
      metadata,
    )) as Record<string, unknown>;
    for (const { field, type, maxLength } of lists) {
      const items = value![field] as unknown[];
      if (items.length > maxLength)
        throw new ApiError(
          'invalid',
          `${field} must be a list of at most ${maxLength}`,
        );
      dto[field] = await readItems(field, type, items);
    }
    return dto;
  }
}

export const validationPipe = new PatientValidationPipe({
  ...CHECKS,
  transform: true,
  exceptionFactory: refusal,
});
