import {
  EVENT_PHASES,
  type EventPhase,
  phaseOf,
  type RaceEvent,
} from '@event-photo-sales/contract';

/** Events, given newest first, under the headings that have any. The nearest race leads each. */
export const toSections = (
  events: RaceEvent[],
  now: number,
): (EventPhase | RaceEvent)[] =>
  EVENT_PHASES.flatMap((phase) => {
    const section = events.filter((event) => phaseOf(event, now) === phase);
    if (phase === 'upcoming') section.reverse();
    return section.length ? [phase, ...section] : [];
  });
