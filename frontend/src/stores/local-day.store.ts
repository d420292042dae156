import { type Day, dayOf } from '@event-photo-sales/contract';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { phoneZone } from '@/utils/phone-zone';

interface LocalDay {
  timeZone: string;
  today: Day;
}

function readLocalDay(): LocalDay {
  const timeZone = phoneZone();
  return { timeZone, today: dayOf(Date.now(), timeZone) };
}

/** The phone's zone and calendar day. */
export const useLocalDay = create<LocalDay>(readLocalDay);

/** Looks each second: a timer set for midnight would miss a changed clock or zone. */
export function watchLocalDay(): () => void {
  const check = () => {
    const next = readLocalDay();
    const { timeZone, today } = useLocalDay.getState();
    if (next.timeZone !== timeZone || next.today !== today)
      useLocalDay.setState(next);
  };
  check();
  const timer = setInterval(check, 1_000);
  const resume = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    resume.remove();
  };
}
