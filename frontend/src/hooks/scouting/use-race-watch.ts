import {
  coursesOn,
  type Day,
  dotsAt,
  fieldOf,
  type Plan,
  raceSpan,
} from '@event-photo-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useRunnerPositions } from './scouting-queries';
import { useMinute } from '@/hooks/use-minute';

const SETTLE_MS = 300;

/** Where the runners are at a time that follows the clock during the race, until the user picks another. */
export function useRaceWatch(plan: Plan, day: Day) {
  const { eventId, courses: all, timeZone, runnerCount } = plan;
  const courses = useMemo(
    () => coursesOn(all, day, timeZone),
    [all, day, timeZone],
  );
  const span = raceSpan(courses);
  const now = useMinute();
  const [chosen, choose] = useState<number>();
  const within = (time?: number) =>
    span && time !== undefined && time >= span.from && time <= span.to
      ? time
      : undefined;
  const at =
    within(chosen) ??
    within(now) ??
    (span ? span.from + Math.round((span.to - span.from) / 4) : now);

  // Dots follow the thumb at once; reports are asked for when it rests.
  const [settledAt, settle] = useState(at);
  useEffect(() => {
    const timer = setTimeout(() => settle(at), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [at]);
  const focused = useIsFocused();
  const { data } = useRunnerPositions(eventId, settledAt, focused && !!span);

  const field = useMemo(
    () => fieldOf(courses, runnerCount, data ?? []),
    [courses, runnerCount, data],
  );
  return {
    ...useMemo(() => dotsAt(field, at), [field, at]),
    courses,
    span,
    at,
    choose,
    isUnderWay: within(now) !== undefined,
    isNow: at === now,
  };
}

export type RaceWatch = ReturnType<typeof useRaceWatch>;
