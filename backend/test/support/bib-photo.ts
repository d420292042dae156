import sharp from 'sharp';

// Strokes in a cell of 60 by 100, since a machine may have no fonts.
const DIGITS = [
  'M30 6C12 6 9 30 9 50S12 94 30 94S51 70 51 50S48 6 30 6Z',
  'M13 26L35 7V100',
  'M10 28C10 0 50 -2 50 28C50 50 14 68 10 93H56',
  'M10 22C16 -2 50 2 49 26C48 42 36 47 24 47C58 45 58 94 30 94C18 94 11 87 9 76',
  'M43 100V7L7 70H58',
  'M52 7H16L12 48C30 30 52 42 52 65C52 100 14 102 9 76',
  'M49 20C40 -4 9 0 9 55C9 106 52 102 52 66C52 32 14 34 9 62',
  'M5 7H51C36 34 26 62 23 100',
  'M30 46C5 42 6 6 30 6S55 42 30 46C1 50 2 94 30 94S59 50 30 46Z',
  'M11 80C20 104 51 100 51 45C51 -6 8 -2 8 34C8 68 46 66 51 38',
];
const SHIRTS = ['#d9482b', '#1f6fb5', '#e0a100', '#2e8b57'];

function runner(bib, x, shirt) {
  const digits = [...String(bib)];
  const strokes = digits.map(
    (digit, index) =>
      `<path transform="translate(${index * 68 - digits.length * 34 + 4} -50)" d="${DIGITS[digit]}"/>`,
  );
  return `<g transform="translate(${x} 0)">
    <path d="M-38 480L-50 720M38 480L50 720M-85 270L-115 430M85 270L115 430" stroke="#c98e6b" stroke-width="40" stroke-linecap="round"/>
    <circle cy="175" r="52" fill="#c98e6b"/>
    <rect x="-90" y="240" width="180" height="260" rx="30" fill="${shirt}"/>
    <rect x="-75" y="335" width="150" height="90" fill="#fff"/>
    <g transform="translate(0 380) scale(${Math.min(0.48, 1.85 / digits.length)})" fill="none" stroke="#111" stroke-width="14" stroke-linejoin="round">${strokes.join('')}</g>
  </g>`;
}

/**
 * A drawn JPEG of up to four runners, whose bibs the API really reads.
 * `tilt` turns the scene clockwise, and `blur` softens it by that many pixels in 1,200.
 */
export function bibPhoto(
  bibs: number[],
  { width = 1200, tilt = 0, blur = 0 } = {},
) {
  const runners = bibs.map((bib, index) =>
    runner(
      bib,
      (1200 * (index + 1)) / (bibs.length + 1) +
        (index - (bibs.length - 1) / 2) * 40,
      SHIRTS[index],
    ),
  );
  const posts = [70, 150, 1050, 1130].map(
    (x) => `<rect x="${x}" y="60" width="22" height="380" fill="#4a3b2f"/>`,
  );
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${Math.round((width * 2) / 3)}" viewBox="0 0 1200 800">
    <g transform="rotate(${tilt} 600 400)">
      <rect x="-400" y="-400" width="2000" height="1600" fill="#bfe0f5"/>
      <rect x="-400" y="440" width="2000" height="800" fill="#6f8f5a"/>
      ${posts.join('')}${runners.join('')}
    </g>
  </svg>`;
  const drawing = sharp(Buffer.from(scene));
  return (blur ? drawing.blur((blur * width) / 1200) : drawing)
    .jpeg()
    .toBuffer();
}
