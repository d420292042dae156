/** A calendar day, YYYY-MM-DD. */
export type Day = string;
/** ISO 8601 with an offset. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** Every zone's offset is a multiple of this, so every local hour starts on one. */
export const QUARTER_MS = 15 * MINUTE_MS;

// Only plain Intl formatting is used: zone libraries lean on options that Hermes lacks.
const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let format = formats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formats.set(key, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatIn(name);
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

// Asked once each: a refusal is slow. Only a phone meets any, since the API checks every zone.
const lacking = new Set<string>();

function isLacking(timeZone: string): boolean {
  if (formats.has(timeZone.toLowerCase())) return false;
  if (!lacking.has(timeZone) && !isTimeZone(timeZone)) lacking.add(timeZone);
  return lacking.has(timeZone);
}

function ownClock(at: number): { day: Day; time: string } {
  const shown = toInstant(at - new Date(at).getTimezoneOffset() * MINUTE_MS);
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/**
 * What a clock in that zone shows: `{ day: '2026-06-14', time: '00:30' }`.
 * For a zone that this device lacks, its own clock: at the race, the two agree.
 */
export function wallClock(
  at: number,
  timeZone: string,
): { day: Day; time: string } {
  if (isLacking(timeZone)) return ownClock(at);
  const [month, day, year, hour, minute] = formatIn(timeZone)
    .format(at)
    .match(/\d+/g)!;
  return {
    day: `${year}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

export const dayOf = (at: number, timeZone: string): Day =>
  wallClock(at, timeZone).day;

export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** The first instant at which the zone's clock shows that day and time, or has jumped past it. */
export function instantOf(day: Day, time: string, timeZone: string): number {
  const wanted = Date.parse(`${day}T${time}Z`);
  const shown = (at: number) => {
    const clock = wallClock(at, timeZone);
    return Date.parse(`${clock.day}T${clock.time}Z`);
  };
  // The offsets in force a day before and a day after are the only two candidates.
  const [early, late] = [wanted - DAY_MS, wanted + DAY_MS]
    .map((at) => wanted - (shown(at) - at))
    .sort((a, b) => a - b) as [number, number];
  let at = early;
  if (at === late || shown(at) >= wanted) return at;
  while (at < late && shown(at) < wanted) at += MINUTE_MS;
  return at;
}

export interface DayBounds {
  start: number;
  /** The next day's start, not part of this day. */
  end: number;
}

export const dayBounds = (day: Day, timeZone: string): DayBounds => ({
  start: instantOf(day, '00:00', timeZone),
  end: instantOf(addDays(day, 1), '00:00', timeZone),
});

/** The start of each hour of the day that has begun by `now`. */
export function hourStarts({ start, end }: DayBounds, now: number): number[] {
  const starts = [];
  for (let at = start; at < end && at <= now; at += HOUR_MS) starts.push(at);
  return starts;
}

/** Yesterday at the same time of day, to the millisecond. */
export function sameTimeYesterday(now: number, timeZone: string): number {
  const { day, time } = wallClock(now, timeZone);
  return instantOf(addDays(day, -1), time, timeZone) + (now % MINUTE_MS);
}

export const toInstant = (at: number | Date): Instant =>
  new Date(at).toISOString();
