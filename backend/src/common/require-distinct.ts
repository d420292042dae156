import { ApiError } from './api-error';

export function requireDistinct(
  field: string,
  values: readonly (string | number)[],
): void {
  const seen = new Set<string | number>();
  for (const value of values) {
    if (seen.has(value))
      throw new ApiError('invalid', `${field} holds ${value} twice`);
    seen.add(value);
  }
}
