import { ApiError } from './api-error';

const MAX_DEPTH = 8;
const MAX_FIELDS = 100;
const MAX_CONTAINERS = 150_000;
const MAX_VALUES = 1_000_000;

const tooMany = (limit: number, what: string) =>
  new ApiError('too_large', `The body holds over ${limit} ${what}`);

/**
 * Refuses JSON that is small as text but huge once parsed, or that would stall
 * validation, whose time grows with the square of an object's fields.
 */
export function requireModestShape(json: string): void {
  const fieldCounts: number[] = [];
  let containers = 0;
  let values = 1;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') inString = !inString;
    else if (inString) at += Number(character === '\\');
    else if (character === '}' || character === ']') fieldCounts.pop();
    else if (character === '{' || character === '[') {
      if (fieldCounts.push(0) > MAX_DEPTH)
        throw new ApiError(
          'invalid',
          `The body is nested over ${MAX_DEPTH} levels deep`,
        );
      if (++containers > MAX_CONTAINERS)
        throw tooMany(MAX_CONTAINERS, 'objects and lists');
    } else if (character === ',' && ++values > MAX_VALUES)
      throw tooMany(MAX_VALUES, 'values');
    else if (
      character === ':' &&
      ++fieldCounts[fieldCounts.length - 1]! > MAX_FIELDS
    )
      throw tooMany(MAX_FIELDS, 'fields in one object');
  }
}
