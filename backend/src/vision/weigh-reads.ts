import type { BibMark, ReadVerdict } from '../photos/bib-mark.entity';
import type { BibRead } from './vision-tasks';

interface WeighedRead {
  bib: number;
  verdict: ReadVerdict;
  confidence: number;
}

const RANK = { doubtful: 0, likely: 1, sure: 2 };

function verdictOf({ digits, confidence }: BibRead): ReadVerdict {
  if (/^0\d?$|^0+$/.test(digits)) return 'doubtful';
  // A logo or a part of a longer number often reads as one or two digits.
  if (confidence >= ([0.98, 0.85][digits.length - 1] ?? 0.55)) return 'sure';
  // A start list rules out most wrong reads, so less is asked of one that is on it.
  return digits.length >= 3 && confidence >= 0.4 ? 'likely' : 'doubtful';
}

/** The best read of each bib, lowest bib first. */
export function weighReads(reads: BibRead[]): WeighedRead[] {
  const bestLast = reads
    .map((read) => ({
      bib: Number(read.digits),
      verdict: verdictOf(read),
      confidence: read.confidence,
    }))
    .sort(
      (a, b) =>
        a.bib - b.bib ||
        RANK[a.verdict] - RANK[b.verdict] ||
        a.confidence - b.confidence,
    );
  return [...new Map(bestLast.map((read) => [read.bib, read])).values()];
}

export const readerMarks = (photoId: string, reads: BibRead[]): BibMark[] =>
  weighReads(reads).map((read) => ({ photoId, source: 'reader', ...read }));
