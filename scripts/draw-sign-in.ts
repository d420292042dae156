// Redraws the sign-in screen's three prints: npx tsx scripts/draw-sign-in.ts
import { join } from 'node:path';
import sharp from 'sharp';
import { paint } from '../backend/src/demo/art/picture';
import { fileKeyOf, type View } from '../backend/src/demo/art/shot';

const PRINTS: [name: string, view: View, bib: number][] = [
  ['left', 'ridge-dawn', 87],
  ['middle', 'ridge-golden', 346],
  ['right', 'lake-morning', 642],
];

for (const [name, view, bib] of PRINTS) {
  void paint(fileKeyOf({ view, bib, covered: false }), 'full').then((jpeg) =>
    sharp(jpeg)
      .resize(560, 560)
      .jpeg({ quality: 82, mozjpeg: true })
      .toFile(join(__dirname, `../frontend/assets/sign-in/${name}.jpg`)),
  );
}
