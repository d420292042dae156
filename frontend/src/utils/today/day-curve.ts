import {
  type Day,
  HOUR_MS,
  instantOf,
  type Minor,
  MINUTE_MS,
  type TodayView,
  toMinor,
  wallClock,
} from '@event-photo-sales/contract';
import { area, curveMonotoneX, line } from 'd3-shape';

/** The net so far, at a place along the day from 0 to 1. */
export interface Reading {
  along: number;
  /** What the clock showed. */
  time: string;
  net: Minor;
}

export interface DayCurve {
  /** The day's start, then the end of each hour; the last is "now" while the day runs. */
  readings: Reading[];
  yesterday: Reading[];
  ticks: Omit<Reading, 'net'>[];
}

const START = { along: 0, time: '00:00', net: 0 };
const END = { along: 1, time: '24:00' };

/** Its figures stop before the day's end. */
export const isRunning = ({ asOf, endsAt }: TodayView): boolean =>
  Date.parse(asOf) < Date.parse(endsAt);

// Finding an instant from a clock time is slow on a phone, and each sale asks for the same ones.
let clockCache = { key: '', instants: new Map<string, number>() };
function cachedInstant(date: Day, time: string, timeZone: string): number {
  const key = `${date} ${timeZone}`;
  if (clockCache.key !== key) clockCache = { key, instants: new Map() };
  const at = clockCache.instants.get(time) ?? instantOf(date, time, timeZone);
  clockCache.instants.set(time, at);
  return at;
}

/** Lays a day out over its real length of 23, 24 or 25 hours, with yesterday at the same clock times. */
export function readDay(day: TodayView): DayCurve {
  const { date, timeZone, currency } = day;
  const start = Date.parse(day.startsAt);
  const end = Date.parse(day.endsAt);
  const along = (at: number) => (at - start) / (end - start);
  const atClock = (time: string) => ({
    time,
    along: along(cachedInstant(date, time, timeZone)),
  });

  const readings = day.curve.map(({ at, net }, index) => {
    const hour = Date.parse(at);
    const until =
      index < day.curve.length - 1
        ? hour + HOUR_MS
        : Math.min(end, Math.max(hour, Date.parse(day.asOf)));
    return {
      // An hour that has just begun still needs a width.
      along: along(Math.max(until, hour + MINUTE_MS)),
      time: until === end ? END.time : wallClock(until, timeZone).time,
      net: toMinor(net, currency),
    };
  });
  const yesterday = day.yesterday.curve
    .map(({ net }, index, hours) => {
      const next = hours[index + 1];
      return {
        ...(next
          ? atClock(wallClock(Date.parse(next.at), timeZone).time)
          : END),
        net: toMinor(net, currency),
      };
    })
    // When the clocks change, two of its hours end at one place.
    .filter((reading, index, all) => reading.along !== all[index + 1]?.along);

  return {
    readings: [START, ...readings],
    yesterday: [START, ...yesterday],
    ticks: [START, ...['06:00', '12:00', '18:00'].map(atClock), END],
  };
}

/** The hour whose end is nearest to that place. */
export function nearestHour(readings: Reading[], along: number): number {
  const distances = readings.map((reading, index) =>
    index ? Math.abs(reading.along - along) : Infinity,
  );
  return distances.indexOf(Math.min(...distances));
}

export const gainAt = (readings: Reading[], index: number): Minor =>
  index ? readings[index]!.net - readings[index - 1]!.net : 0;

export interface PlotBox {
  width: number;
  top: number;
  bottom: number;
}

/** Scales and SVG paths. Zero is always in view, and a monotone curve never passes its points. */
export function plotDay(
  { readings, yesterday }: DayCurve,
  { width, top, bottom }: PlotBox,
) {
  const nets = [...readings, ...yesterday].map((reading) => reading.net);
  const low = Math.min(...nets);
  const span = Math.max(...nets) - low || 1;
  const x = ({ along }: Pick<Reading, 'along'>) => along * width;
  const y = ({ net }: Pick<Reading, 'net'>) =>
    bottom - ((net - low) / span) * (bottom - top);
  const zero = y(START);
  const stroke = line<Reading>(x, y).curve(curveMonotoneX);
  return {
    x,
    y,
    zero,
    line: stroke(readings) ?? '',
    area: area<Reading>(x, zero, y).curve(curveMonotoneX)(readings) ?? '',
    yesterday: stroke(yesterday) ?? '',
  };
}
