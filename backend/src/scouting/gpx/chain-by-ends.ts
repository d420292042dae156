import { kmBetween, leastBy } from '@event-photo-sales/contract';
import { backwards, entryOf, exitOf, type Link, type Section } from './section';

/** Where both ways fit, a section runs as it was drawn. */
const REVERSAL_KM = 0.02;

/** In the order given, each section turned so that the gaps are the smallest. */
export function chainInOrder(sections: Section[]): Link[] {
  interface Step {
    link: Link;
    km: number;
    before?: Step;
  }
  let steps: Step[] = [];
  for (const section of sections) {
    const earlier = steps;
    steps = [false, true].map((reversed) => {
      const link = { section, reversed };
      const kmBy = (step: Step) =>
        step.km + kmBetween(exitOf(step.link), entryOf(link));
      const before = leastBy(earlier, kmBy);
      const km = (before ? kmBy(before) : 0) + (reversed ? REVERSAL_KM : 0);
      return { link, km, before };
    });
  }
  const chain: Link[] = [];
  for (let step = leastBy(steps, ({ km }) => km); step; step = step.before)
    chain.push(step.link);
  return chain.reverse();
}

/** In any order: the two nearest free ends are joined, until one chain is left. */
export function chainByEnds(sections: Section[]): Link[] {
  const ends = sections.flatMap((section) => {
    const holder = { chain: [{ section, reversed: false }] };
    return [true, false].map((isStart) => ({
      section,
      isStart,
      place: isStart ? section.start : section.finish,
      holder,
      free: true,
    }));
  });
  const pairs = ends.flatMap((one, at) =>
    ends.slice(at + 1).map((other) => ({
      one,
      other,
      km:
        kmBetween(one.place, other.place) +
        (one.isStart === other.isStart ? REVERSAL_KM : 0),
    })),
  );
  const leadingFrom = ({ holder, section, isStart }: (typeof ends)[number]) => {
    const first = holder.chain[0]!;
    return first.section === section && first.reversed !== isStart
      ? holder.chain
      : backwards(holder.chain);
  };
  for (const { one, other } of pairs.sort((a, b) => a.km - b.km)) {
    if (!one.free || !other.free || one.holder === other.holder) continue;
    const joined = [one.holder, other.holder];
    const chain = [...backwards(leadingFrom(one)), ...leadingFrom(other)];
    const holder = { chain };
    for (const end of ends)
      if (joined.includes(end.holder)) end.holder = holder;
    one.free = other.free = false;
  }
  return ends[0]!.holder.chain;
}
