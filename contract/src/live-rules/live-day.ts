import {
  type Day,
  dayBounds,
  HOUR_MS,
  hourStarts,
  sameTimeYesterday,
  toInstant,
} from '../days';
import type { MoneyItem } from '../feed';
import type { LiveBravo, LiveEvent } from '../live';
import { type Money, sum, toMinor, toMoney } from '../money';
import type { TodayView } from '../today';
import { applyToPage, isWithin, rowsAfter } from './live-feed';

export const TOP_PHOTOS = 10;

const byId = (a: string, b: string) => (a < b ? -1 : 1);

function addMoney(day: TodayView, item: MoneyItem): TodayView {
  const minor = (amount: Money) => toMinor(amount, day.currency);
  const plus = (a: Money, b: Money, sign = 1) =>
    toMoney(minor(a) + sign * minor(b), day.currency);
  const sales = Number(item.kind === 'sale');
  const { eventId } = item;
  const race = day.races.find((known) => known.eventId === eventId);
  const at = Date.parse(item.createdAt);
  return {
    ...day,
    gross: plus(day.gross, item.gross),
    commission: plus(day.commission, item.commission),
    fees: plus(day.fees, item.fees),
    net: plus(day.net, item.net),
    ownNet: plus(day.ownNet, item.ownNet),
    refunds: sales ? day.refunds : plus(day.refunds, item.net, -1),
    team: day.team || item.scope === 'team',
    salesCount: day.salesCount + sales,
    refundCount: day.refundCount + 1 - sales,
    photosSold: day.photosSold + item.photosSold,
    curve: day.curve.map((point, index) =>
      index === day.curve.length - 1 || at < Date.parse(point.at) + HOUR_MS
        ? { ...point, net: plus(point.net, item.net) }
        : point,
    ),
    races: [
      ...day.races.filter((other) => other !== race),
      {
        eventId,
        name: item.eventName,
        net: plus(race?.net ?? '0', item.net),
        salesCount: (race?.salesCount ?? 0) + sales,
      },
    ].sort((a, b) => minor(b.net) - minor(a.net) || byId(a.eventId, b.eventId)),
  };
}

function addBravo(day: TodayView, { photo, applause }: LiveBravo): TodayView {
  const listed = day.topPhotos.find(({ id }) => id === photo.id);
  const count = Math.max(
    listed?.count ?? 0,
    sum(applause.filter(({ at }) => isWithin(at, day)).map((q) => q.count)),
  );
  return {
    ...day,
    bravoCount: day.bravoCount + 1,
    topPhotos: [
      ...day.topPhotos.filter((other) => other !== listed),
      ...(count ? [{ ...photo, count }] : []),
    ]
      .sort((a, b) => b.count - a.count || byId(a.id, b.id))
      .slice(0, TOP_PHOTOS),
  };
}

/** The day as `GET /today` would give it after these events. Those it already holds change nothing. */
export function applyToDay(
  day: TodayView,
  events: readonly LiveEvent[],
): TodayView {
  return rowsAfter(day.seq, events, day).rows.reduce(
    (next, row) =>
      row.kind === 'bravo' ? addBravo(next, row) : addMoney(next, row),
    applyToPage(day, events, day),
  );
}

/** The day at a later time, for a reader who has missed no event: the curve gains the hours begun. */
export function advanceDay(day: TodayView, now: number): TodayView {
  if (now <= Date.parse(day.asOf)) return day;
  const minor = (amount: Money) => toMinor(amount, day.currency);
  // A sale dated ahead sat in the last point, and now moves to its own hour.
  const netBefore = (end: number) =>
    minor(day.net) -
    sum(
      day.feed.map((row) =>
        row.kind !== 'bravo' && Date.parse(row.createdAt) >= end
          ? minor(row.net)
          : 0,
      ),
    );
  const bounds = {
    start: Date.parse(day.startsAt),
    end: Date.parse(day.endsAt),
  };
  const hours = hourStarts(bounds, now);
  const curve =
    hours.length <= day.curve.length
      ? day.curve
      : hours.map((at, index) => {
          if (index < day.curve.length - 1) return day.curve[index]!;
          const end = index === hours.length - 1 ? bounds.end : at + HOUR_MS;
          return {
            at: toInstant(at),
            net: toMoney(netBefore(end), day.currency),
          };
        });
  return { ...day, asOf: toInstant(now), curve };
}

/** Whether yesterday's figure for this time of day may have moved since it was read. */
export function comparisonMayMove(day: TodayView, now: number): boolean {
  const sameTime = toInstant(sameTimeYesterday(now, day.timeZone));
  const { curve, netAtSameTime } = day.yesterday;
  const hour = curve.filter(({ at }) => at <= sameTime).pop();
  return hour !== undefined && hour.net !== netAtSameTime;
}

/** A day as it begins, for a phone that has only an earlier one stored. */
export function blankDay(
  date: Day,
  timeZone: string,
  earlier: TodayView,
): TodayView {
  const { currency, seq } = earlier;
  const { start, end } = dayBounds(date, timeZone);
  const startsAt = toInstant(start);
  const zero = toMoney(0, currency);
  return {
    ...{ date, timeZone, currency, seq, startsAt, asOf: startsAt },
    ...{ gross: zero, commission: zero, fees: zero, refunds: zero },
    ...{ salesCount: 0, refundCount: 0, photosSold: 0, bravoCount: 0 },
    endsAt: toInstant(end),
    net: zero,
    ownNet: zero,
    team: false,
    curve: [{ at: startsAt, net: zero }],
    yesterday: {
      curve: earlier.endsAt === startsAt ? earlier.curve : [],
      netAtSameTime: zero,
    },
    races: [],
    topPhotos: [],
    feed: [],
    nextCursor: null,
  };
}
