import { type Day, type Plan, roundOf } from '@event-photo-sales/contract';

export const initialsOf = (name: string): string =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([letter = '']) => letter.toUpperCase())
    .join('');

/** A day's spots, the user's first. Theirs are 1, 2, 3; a teammate's K1, K2. */
export function labelledSpots({ spots, team }: Plan, day: Day, userId: string) {
  const owners = [
    { id: userId, prefix: '' },
    ...team
      .filter((member) => member.userId !== userId)
      .map(({ userId: id, name }) => ({
        id,
        prefix: [...initialsOf(name)][0] ?? '',
      })),
    { id: null, prefix: '?' },
  ];
  return owners.flatMap(({ id, prefix }) =>
    roundOf(spots, id, day).map((spot, index) => ({
      spot,
      label: `${prefix}${index + 1}`,
      isMine: id === userId,
    })),
  );
}

export type LabelledSpot = ReturnType<typeof labelledSpots>[number];
