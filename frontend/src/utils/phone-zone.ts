import { isTimeZone } from '@event-photo-sales/contract';
import { getCalendars } from 'expo-localization';

/** Zones that stay this many minutes east of Greenwich all year. `Etc/GMT` has whole hours only. */
const BETWEEN_HOURS: Record<number, string> = {
  [-570]: 'Pacific/Marquesas',
  210: 'Asia/Tehran',
  270: 'Asia/Kabul',
  330: 'Asia/Kolkata',
  345: 'Asia/Kathmandu',
  390: 'Asia/Yangon',
  525: 'Australia/Eucla',
  570: 'Australia/Darwin',
};

function zoneWithOffset(minutesEast: number): string {
  const hoursWest = -Math.round(minutesEast / 60);
  return (
    BETWEEN_HOURS[minutesEast] ??
    `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`
  );
}

// A phone set by its network may say `GMT+05:30`, which the API does not take.
const usable = (name: string | null) =>
  name && !/^GMT[+-]/.test(name) && isTimeZone(name) ? name : undefined;

/** The phone's zone, or one whose clock shows the same, by a name that the API knows. */
export const phoneZone = (): string =>
  usable(getCalendars()[0].timeZone) ??
  // Hermes on iOS knows some zones only once it has been asked for its default.
  usable(new Intl.DateTimeFormat().resolvedOptions().timeZone) ??
  zoneWithOffset(-new Date().getTimezoneOffset());
