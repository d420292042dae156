import {
  type CurvePoint,
  type DayBounds,
  HOUR_MS,
  hourStarts,
  sum,
  toInstant,
  toMoney,
} from '@event-photo-sales/contract';
import { total, toWireTotals } from '../ledger/amounts';
import type { QuarterNet, RaceFigures } from './today.repository';

export function toTotals(races: RaceFigures[], currency: string) {
  return {
    ...toWireTotals(races, currency),
    ownNet: toMoney(total(races, 'ownNet'), currency),
    team: races.some((race) => race.team),
    salesCount: total(races, 'sales'),
    refundCount: total(races, 'refundCount'),
    photosSold: total(races, 'photos'),
    bravoCount: total(races, 'bravos'),
    races: races
      .filter((race) => race.sales || race.refundCount)
      .map(({ eventId, name, net, sales }) => ({
        eventId,
        name,
        net: toMoney(net, currency),
        salesCount: sales,
      })),
  };
}

export const netBetween = (
  quarters: QuarterNet[],
  start: number,
  end: number,
): number =>
  sum(
    quarters
      .filter(({ at }) => +at >= start && +at < end)
      .map((quarter) => quarter.net),
  );

export function toCurve(
  quarters: QuarterNet[],
  day: DayBounds,
  now: number,
  currency: string,
): CurvePoint[] {
  return hourStarts(day, now).map((at, index, hours) => {
    // The last point is the day's total, even with an order dated a few minutes ahead.
    const end = index === hours.length - 1 ? day.end : at + HOUR_MS;
    return {
      at: toInstant(at),
      net: toMoney(netBetween(quarters, day.start, end), currency),
    };
  });
}
