import type { RaceEvent } from '@event-photo-sales/contract';
import { useFormat } from '@/hooks/use-format';

/** "14 Jun 2026", or "13 Jun – 14 Jun 2026" for a race over several days. */
export function useEventDates() {
  const format = useFormat();
  return ({
    startDate,
    endDate,
  }: Pick<RaceEvent, 'startDate' | 'endDate'>): string => {
    if (startDate === endDate) return format.day(endDate);
    const sameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    return `${format.day(startDate, sameYear ? 'd MMM' : undefined)} – ${format.day(endDate)}`;
  };
}
