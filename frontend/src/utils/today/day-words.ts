import {
  type Minor,
  type TodayView,
  toMinor,
  toMoney,
} from '@event-photo-sales/contract';
import type { useFormat } from '@/hooks/use-format';
import type { MessageKey, Translate } from '@/i18n/translate';
import { gainAt, isRunning, type Reading } from './day-curve';

type Format = ReturnType<typeof useFormat>;

const SPOKEN_EVERY_HOURS = 3;

export const netLabel = (isToday: boolean, team?: boolean): MessageKey =>
  team
    ? `today.net.${isToday ? 'teamToday' : 'teamDay'}`
    : `today.net.${isToday ? 'today' : 'day'}`;

/** An amount and never a percentage, which means nothing against zero or a loss. */
export function compareDay(
  day: TodayView,
  isToday: boolean,
  t: Translate,
  format: Format,
) {
  const { currency } = day;
  const difference =
    toMinor(day.net, currency) - toMinor(day.yesterday.netAtSameTime, currency);
  const trend = difference > 0 ? 'more' : difference < 0 ? 'less' : 'same';
  const time = format.time(day.asOf, day.timeZone);
  const other = isRunning(day)
    ? t(isToday ? 'today.yesterdayAt' : 'today.dayBeforeAt', { time })
    : t('today.wholeDayBefore');
  const amount = format.money(
    toMoney(Math.abs(difference), currency),
    currency,
  );
  return { trend, text: t(`today.${trend}`, { amount, other }) } as const;
}

/** The curve for a screen reader: the net every few hours where it moved, and the best hour. */
export function describeCurve(
  readings: Reading[],
  currency: string,
  t: Translate,
  format: Format,
): string {
  const money = (net: Minor) => format.money(toMoney(net, currency), currency);
  const last = readings.at(-1);
  const steps = readings
    .filter(
      (reading, index) => reading === last || index % SPOKEN_EVERY_HOURS === 0,
    )
    .filter(
      (reading, index, kept) =>
        reading === last || reading.net !== (kept[index - 1]?.net ?? 0),
    )
    .map(({ net, time }) =>
      t('today.curve.step', { amount: money(net), time }),
    );
  const words = t('today.curve.words', { steps: steps.join(', ') });
  const gains = readings.map((_, index) => gainAt(readings, index));
  const best = Math.max(...gains);
  const from = readings[gains.indexOf(best) - 1];
  return from
    ? `${words} ${t('today.curve.bestHour', { amount: money(best), time: from.time })}`
    : words;
}
