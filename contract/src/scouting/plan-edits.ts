import type { Day } from '../days';
import { timeSpot } from './passes';
import type { PlacedSpot, Plan, Spot } from './plan';
import { legsOf, orderFor, roundOf } from './round';

export interface NewSpot extends Omit<PlacedSpot, 'eventId' | 'assigneeId'> {
  assigneeId: string;
}

/** Gives a spot to another person or day. What it leaves out stays as it is. */
export interface SpotMove {
  id: string;
  order?: number;
  day?: Day;
  assigneeId?: string;
  /** What the editor saw, to tell when someone else's change is overwritten. */
  seenDay: Day;
  seenAssigneeId?: string;
}

/** Applied whole or not at all, and once for its id. */
export interface PlanEdit {
  add?: NewSpot;
  moves?: SpotMove[];
  removeId?: string;
}

export interface PlanEditReply {
  /** The spots on which the edit overwrote a change that its author had not seen. */
  conflicts: string[];
  /** As they are now. */
  spots: Spot[];
  legs: Plan['legs'];
}

export const movedSpot = <Moved extends PlacedSpot>(
  spot: Moved,
  { order, day, assigneeId }: SpotMove,
): Moved => ({
  ...spot,
  order: order ?? spot.order,
  day: day ?? spot.day,
  assigneeId: assigneeId ?? spot.assigneeId,
});

type Destination = Pick<SpotMove, 'day' | 'assigneeId'>;

const moveOf = (spot: Spot, to: Destination): SpotMove => ({
  ...to,
  id: spot.id,
  seenDay: spot.day,
  seenAssigneeId: spot.assigneeId ?? undefined,
});

export function addSpotEdit(
  plan: Plan,
  spot: Omit<NewSpot, 'order'>,
): PlanEdit {
  const timed = timeSpot({ ...spot, eventId: plan.eventId, order: 0 }, plan);
  return { add: { ...spot, order: orderFor(timed, plan.spots) } };
}

export function moveSpotEdit(
  plan: Plan,
  spot: Spot,
  to: Destination,
): PlanEdit {
  const move = moveOf(spot, to);
  const timed = timeSpot(movedSpot(spot, move), plan);
  return { moves: [{ ...move, order: orderFor(timed, plan.spots) }] };
}

/** Exchanges a round with the same person's on another day, or with a teammate's on that day. */
export function swapRoundsEdit(
  { spots }: Plan,
  { assigneeId, day }: Required<Destination>,
  other: Destination,
): PlanEdit {
  const back = other.day ? { day } : { assigneeId };
  const theirs = roundOf(
    spots,
    other.assigneeId ?? assigneeId,
    other.day ?? day,
  );
  return {
    moves: [
      ...roundOf(spots, assigneeId, day).map((spot) => moveOf(spot, other)),
      ...theirs.map((spot) => moveOf(spot, back)),
    ],
  };
}

export function overwritesUnseen(spot: PlacedSpot, move: SpotMove): boolean {
  const clash = (stored: unknown, seen: unknown, wanted: unknown) =>
    wanted !== undefined && stored !== seen && stored !== wanted;
  return (
    clash(spot.day, move.seenDay, move.day) ||
    clash(spot.assigneeId ?? undefined, move.seenAssigneeId, move.assigneeId)
  );
}

/** The plan as it will be once those edits have reached the server. */
export function withEdits(plan: Plan, edits: PlanEdit[]): Plan {
  if (!edits.length) return plan;
  const byId = new Map(plan.spots.map((spot) => [spot.id, spot]));
  for (const { add, moves = [], removeId } of edits) {
    if (add && !byId.has(add.id))
      byId.set(add.id, timeSpot({ ...add, eventId: plan.eventId }, plan));
    for (const move of moves) {
      const spot = byId.get(move.id);
      if (spot) byId.set(move.id, timeSpot(movedSpot(spot, move), plan));
    }
    if (removeId) byId.delete(removeId);
  }
  const spots = [...byId.values()];
  return { ...plan, spots, legs: legsOf(spots) };
}
