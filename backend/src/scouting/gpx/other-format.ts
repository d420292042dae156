// FIT's header has bytes that text decoding merges, so its mark may come early.
const MARKS: [format: string, mark: RegExp][] = [
  ['FIT', /^[^<][^]{3,7}\.FIT/],
  ['KMZ', /^PK[^]*\.km[lz]/i],
  ['ZIP', /^PK/],
  ['KML', /<(\w+:)?kml[\s>]/],
  ['TCX', /<(\w+:)?TrainingCenterDatabase[\s>]/],
];
const HEAD_LENGTH = 4096;

/** What to say of a file that is a course in another format. */
export function otherFormatFault(text: string): string | undefined {
  const [head = ''] = text.slice(0, HEAD_LENGTH).split(/<(?:\w+:)?gpx[\s>]/);
  // A ZIP archive lists its files at its end.
  const ends = head.startsWith('PK') ? head + text.slice(-HEAD_LENGTH) : head;
  const [format] = MARKS.find(([, mark]) => mark.test(ends)) ?? [];
  return (
    format &&
    `This is a ${format} file, not GPX. Export the course as GPX, and send that.`
  );
}
