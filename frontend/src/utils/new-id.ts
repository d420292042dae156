import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which a page served over plain HTTP lacks. */
export const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
