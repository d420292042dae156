import {
  type Course,
  coursesOn,
  type Day,
  dayOf,
  type Instant,
  type Pass,
  type Plan,
} from '@event-photo-sales/contract';
import { useT } from '@/i18n/locale';
import { useUserId } from './scouting-queries';
import { useFormat } from '@/hooks/use-format';

/** A plan's times and names, as seen on `day`. Times are the event's own. */
export function usePlanWords(plan: Plan, day: Day) {
  const t = useT();
  const format = useFormat();
  const userId = useUserId();
  const time = (at: Instant | number) => {
    const itsDay = dayOf(new Date(at).getTime(), plan.timeZone);
    const clock = format.time(at, plan.timeZone);
    return itsDay === day ? clock : `${format.day(itsDay, 'EEE d')} ${clock}`;
  };
  const course = ({ name, lengthKm }: Course) =>
    name ?? t('scouting.kmLong', { km: format.count(lengthKm) });
  return {
    time,
    course,
    day: (each: Day) => format.day(each, 'EEE d MMM'),
    window: ({ from, to }: Pass) =>
      time(from) === time(to) ? time(from) : `${time(from)} – ${time(to)}`,
    /** Names the course where the day has several. */
    km({ km, courseId }: Pass) {
      const mark = t('scouting.kmMark', { km: format.count(km) });
      const its = plan.courses.find(({ id }) => id === courseId);
      return its && coursesOn(plan.courses, day, plan.timeZone).length > 1
        ? `${mark} · ${course(its)}`
        : mark;
    },
    person: (id: string | null) =>
      id === userId
        ? t('scouting.you')
        : (plan.team.find((member) => member.userId === id)?.name ??
          t('scouting.nobody')),
  };
}
