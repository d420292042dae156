import { dayOf, type LiveEvent } from '@event-photo-sales/contract';
import { useLocalDay } from '@/stores/local-day.store';

/** By the clock itself: in the background the store's day may not have turned. */
export function isToday({ data }: LiveEvent): boolean {
  const { timeZone } = useLocalDay.getState();
  return (
    dayOf(Date.parse(data.createdAt), timeZone) >= dayOf(Date.now(), timeZone)
  );
}
