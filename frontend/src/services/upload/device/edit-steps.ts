import type { PhotoEdit, PixelSize } from '@event-photo-sales/contract';
import type { JpegOrder } from './device.types';

type Frame = NonNullable<PhotoEdit['crop']>;
type Step = { crop: Frame } | { resize: PixelSize } | { rotate: number };

/** Platforms round the turned canvas differently and blend its border, so the frame stays this far inside. */
const MARGIN_PIXELS = 3;

/** Android reads four pixels for each that it writes. Shrinking by more than half skips some, and turns grain into detail. */
function shrink(from: PixelSize, to: PixelSize): Step[] {
  if (from.width === to.width && from.height === to.height) return [];
  const half = (side: keyof PixelSize) =>
    Math.max(to[side], Math.ceil(from[side] / 2));
  const resize = { width: half('width'), height: half('height') };
  return [{ resize }, ...shrink(resize, to)];
}

function turner(degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    point: (x: number, y: number) =>
      [x * cos - y * sin, x * sin + y * cos] as const,
    /** The upright box around that size, once turned. */
    box: ({ width, height }: PixelSize): PixelSize => ({
      width: Math.abs(width * cos) + Math.abs(height * sin),
      height: Math.abs(width * sin) + Math.abs(height * cos),
    }),
  };
}

/** The start and length of a stretch around `centre`, within a side. */
function stretch(centre: number, length: number, side: number) {
  const start = Math.max(0, Math.floor(centre - length / 2));
  const end = Math.min(side, Math.ceil(centre + length / 2));
  return [start, end - start] as const;
}

/** iOS rotates on its main thread, so only the frame's surroundings are turned, and at their final size. */
function straighten(
  image: PixelSize,
  rotate: number,
  frame: Frame,
  size: PixelSize,
): Step[] {
  const turn = turner(rotate);
  const canvas = turn.box(image);
  const [offX, offY] = turner(-rotate).point(
    frame.originX + (frame.width - canvas.width) / 2,
    frame.originY + (frame.height - canvas.height) / 2,
  );
  // The frame's centre, in the photo as it is.
  const [x, y] = [image.width / 2 + offX, image.height / 2 + offY];
  const around = turn.box(frame);
  const spare = 2 * MARGIN_PIXELS;
  const [originX, width] = stretch(x, around.width + spare, image.width);
  const [originY, height] = stretch(y, around.height + spare, image.height);

  const scale = Math.min(
    1,
    Math.max(
      (size.width + spare) / frame.width,
      (size.height + spare) / frame.height,
    ),
  );
  const small = {
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
  };
  const turned = turn.box(small);
  const [shiftX, shiftY] = turn.point(
    ((x - originX) / width - 0.5) * small.width,
    ((y - originY) / height - 0.5) * small.height,
  );
  return [
    { crop: { originX, originY, width, height } },
    ...shrink({ width, height }, small),
    { rotate },
    {
      crop: {
        originX: Math.round(shiftX + (turned.width - size.width) / 2),
        originY: Math.round(shiftY + (turned.height - size.height) / 2),
        ...size,
      },
    },
  ];
}

/** What the manipulator does to an upright photo of that size, in order. */
export function editSteps(
  image: PixelSize,
  { rotate, crop, size }: JpegOrder,
): Step[] {
  if (!crop) return shrink(image, size);
  return rotate
    ? straighten(image, rotate, crop, size)
    : [{ crop }, ...shrink(crop, size)];
}
