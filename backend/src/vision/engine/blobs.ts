import type { Point } from './area';

/** Groups of touching pixels with the same non-zero label. Erases `labels`. */
export function* blobs(labels: Uint8Array, width: number): Generator<Point[]> {
  for (let seed = 0; seed < labels.length; seed++) {
    const label = labels[seed];
    if (!label) continue;
    const points: Point[] = [];
    for (const open = [seed]; open.length;) {
      const index = open.pop()!;
      if (labels[index] !== label) continue;
      labels[index] = 0;
      const x = index % width;
      points.push({ x: x + 0.5, y: Math.floor(index / width) + 0.5 });
      open.push(index - width, index + width);
      if (x > 0) open.push(index - 1);
      if (x < width - 1) open.push(index + 1);
    }
    yield points;
  }
}
