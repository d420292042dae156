import type { BibRead } from './vision-tasks';

/** A start list rules out most wrong reads, so a doubtful one on it is believed. */
function leastConfidence({ digits }: BibRead, listed: boolean): number {
  // A logo or a part of a longer number often reads as one or two digits.
  if (digits.length < 3) return digits.length === 1 ? 0.98 : 0.85;
  return listed ? 0.4 : 0.55;
}

/** The bibs to tag. `startList` holds at least those of the reads that are on it. */
export function chooseBibs(reads: BibRead[], startList?: number[]): number[] {
  const bibs = reads
    .filter((read) => read.confidence >= leastConfidence(read, !!startList))
    .filter(({ digits }) => !/^0\d?$|^0+$/.test(digits))
    .map(({ digits }) => Number(digits))
    .filter((bib) => startList?.includes(bib) ?? true);
  return [...new Set(bibs)].sort((a, b) => a - b);
}
