// Draws the pictures in this folder: `npm run icons --workspace frontend`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ground = (radius = 0) => `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="#208AFE"/><stop offset=".6" stop-color="#4EBEBB"/><stop offset="1" stop-color="#7EE06A"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#brand)"/>`;

/** A camera whose lens holds the day's rising curve. */
const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="lens">
      <rect width="100" height="100" fill="#fff"/>
      <circle cx="50" cy="54" r="20"/>
      <circle cx="77" cy="38" r="3"/>
    </mask>
    <path mask="url(#lens)" fill="#fff" d="M22 28h10l4.5-7a5 5 0 0 1 4.2-2.3h18.6a5 5 0 0 1 4.2 2.3L68 28h10a9 9 0 0 1 9 9v34a9 9 0 0 1-9 9H22a9 9 0 0 1-9-9V37a9 9 0 0 1 9-9z"/>
    <path d="M38 61l7.5-7.5 5 4.5L61 47m-7.5-.5h8v8" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const PICTURES = {
  icon: [1024, ground() + mark(0.88)],
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-foreground': [1024, mark(0.58)],
  'adaptive-background': [432, ground()],
  notification: [96, mark(1.2)],
  splash: [512, ground(50) + mark(0.76)],
  favicon: [64, ground(22) + mark(1)],
};

for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ adaptiveFiltering: true, compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
