/** The time, as a provider that tests can set. */
export class Clock {
  now(): number {
    return Date.now();
  }
}
