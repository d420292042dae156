import {
  type Day,
  dayOf,
  daysOf,
  type Plan,
} from '@event-photo-sales/contract';
import { create } from 'zustand';
import { useMinute } from '@/hooks/use-minute';

/** By event. Scouting and My day show the same day. */
const useChosenDays = create<Record<string, Day>>(() => ({}));

/** The day on show: the chosen one, else the race's own today, else its nearest. */
export function usePlanDay(plan: Plan) {
  const chosen = useChosenDays((state) => state[plan.eventId]);
  const today = dayOf(useMinute(), plan.timeZone);
  const days = daysOf(plan);
  const day =
    days.find((each) => each === chosen) ??
    days.find((each) => each >= today) ??
    days.at(-1)!;
  const choose = (next: Day) =>
    useChosenDays.setState({ [plan.eventId]: next });
  return { day, days, choose };
}
