import { cut, type Frame, type Picture } from './picture';
import type { TextReader } from './text-reader';

export interface NumberRead {
  digits: string;
  /** From 0 to 1: how well several looks at it agree. */
  confidence: number;
  /** Around the digits. */
  frame: Frame;
}

/** Margins around the detected core, how much to widen narrow digits, and the votes that end the search. */
const LOOKS = [
  { across: 3, down: 2, stretch: 1.5, enough: 0.99 },
  { across: 4.5, down: 1.6, stretch: 1.1, enough: 1.7 },
  { across: 2, down: 1.5, stretch: 1.9, enough: 0 },
];
const LONGEST_SHAPE = 7;

/** Up to six digits, perhaps after a wave's letter. A time, a date or "10K" is none. */
export const digitsIn = (text: string): string | undefined =>
  /^[^\p{L}\d:]?(?:[A-HJ-NP-Z][ -]?(?=\d{3}))?(\d{1,6})[^\p{L}\d:%]?$/u.exec(
    text,
  )?.[1];

function padded(core: Frame, across: number, down: number): Frame {
  const margin = (core.width * core.height) / (core.width + core.height);
  return {
    ...core,
    width: core.width + margin * across,
    height: core.height + margin * down,
    // A squarish blot says nothing of the line's direction.
    angle: core.width > core.height * 1.3 ? core.angle : 0,
  };
}

/** Reads a line of text as a number, looking again while in doubt. */
export async function readNumber(
  reader: TextReader,
  picture: Picture,
  core: Frame,
): Promise<NumberRead | undefined> {
  if (core.width > core.height * LONGEST_SHAPE) return;
  const votes = new Map<string, number>();
  let looks = 0;
  for (const { across, down, stretch, enough } of LOOKS) {
    const frame = padded(core, across, down);
    const { text, confidence } = await reader.read(picture, frame, stretch);
    if (!looks++ && text.replace(/\D/g, '').length * 2 <= text.length) return;
    const digits = digitsIn(text);
    if (digits) votes.set(digits, (votes.get(digits) ?? 0) + confidence);
    if (Math.max(...votes.values()) >= enough) break;
  }
  const [best] = [...votes].sort((a, b) => b[1] - a[1]);
  return (
    best && {
      digits: best[0],
      confidence: best[1] / looks,
      frame: padded(core, 1.5, 1.5),
    }
  );
}

/** Whether the digits glow on black, as a race clock's do. */
export function onBlack(picture: Picture, frame: Frame): boolean {
  const { data } = cut(picture, frame, 32, 16);
  let dark = 0;
  for (let at = 0; at < data.length; at += 3)
    if (Math.max(...data.subarray(at, at + 3)) < 110) dark++;
  return dark > data.length / 3 / 2;
}
