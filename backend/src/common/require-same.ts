import { ApiError } from './api-error';

const comparable = (value: unknown) =>
  JSON.stringify(Array.isArray(value) ? value.toSorted() : (value ?? null));

/** A retry must repeat what was stored. Lists may come in another order. */
export function requireSame<Sent extends { id: string }>(
  what: string,
  stored: Record<keyof Sent, unknown>,
  sent: Sent,
): void {
  for (const field of Object.keys(sent) as (keyof Sent & string)[]) {
    if (comparable(stored[field]) !== comparable(sent[field])) {
      throw new ApiError(
        'conflict',
        `${what} "${sent.id}" is already stored with another ${field}`,
      );
    }
  }
}
