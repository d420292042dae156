import { withProfile } from '@event-photo-sales/contract/camera';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import sharp, { type Metadata } from 'sharp';

const LEVELS = [16, 64, 128, 192, 240];

/** A small JPEG of every mix of those levels, under that profile. */
async function colourChart(icc: Buffer): Promise<Uint8Array> {
  const colours = LEVELS.flatMap((red) =>
    LEVELS.flatMap((green) => LEVELS.flatMap((blue) => [red, green, blue])),
  );
  const chart = await sharp(Buffer.from(colours), {
    raw: { width: colours.length / 3, height: 1, channels: 3 },
  })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return withProfile(chart, icc);
}

async function changesNoColour(icc: Buffer): Promise<boolean> {
  const chart = await colourChart(icc);
  const pixels = (ignoreIcc: boolean) =>
    sharp(chart, { ignoreIcc }).raw().toBuffer();
  const [plain, converted] = await Promise.all([pixels(true), pixels(false)]);
  return plain.every((value, at) => Math.abs(value - converted[at]!) <= 2);
}

const verdicts = new LRUCache<string, boolean>({ max: 100 });

/** Browsers and phones attach an sRGB profile under many names, so each is judged once, by its effect. */
export async function isSrgb({ space, icc }: Metadata): Promise<boolean> {
  if (space !== 'srgb') return false;
  if (!icc) return true;
  const key = createHash('sha256').update(icc).digest('base64');
  // A profile that cannot be tried, such as one of over 64 KB, is not taken for sRGB.
  const verdict =
    verdicts.get(key) ?? (await changesNoColour(icc).catch(() => false));
  verdicts.set(key, verdict);
  return verdict;
}
