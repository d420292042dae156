import { withCameraProfile } from '@event-photo-sales/contract/camera';
import type { JpegOrder, OpenImage } from './device.types';
import { shelve, shelved } from './shelf.web';

/** JPEG has no transparency, and would show it as black. */
const BEHIND_TRANSPARENCY = 'white';

function draw(
  image: ImageBitmap,
  { rotate, crop, size }: JpegOrder,
): OffscreenCanvas {
  const { width, height } = image;
  const angle = (rotate * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const part = crop ?? { originX: 0, originY: 0, width, height };
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = BEHIND_TRANSPARENCY;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.scale(size.width / part.width, size.height / part.height);
  // To the centre of the canvas that the rotation has grown.
  context.translate(
    (width * cos + height * sin) / 2 - part.originX,
    (width * sin + height * cos) / 2 - part.originY,
  );
  context.rotate(angle);
  context.drawImage(image, -width / 2, -height / 2);
  return canvas;
}

/** Not expo-image-manipulator, whose browser version resamples in script and encodes a PNG of each step. */
export async function openImage(source: string): Promise<OpenImage> {
  const file = await shelved(source);
  const profiled = withCameraProfile(new Uint8Array(await file.arrayBuffer()));
  const image = await createImageBitmap(profiled ? new Blob([profiled]) : file);
  return {
    width: image.width,
    height: image.height,
    close: () => image.close(),
    async saveJpeg(name, order) {
      const canvas = draw(image, order);
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: order.quality / 100,
      });
      // Frees its pixels now.
      canvas.width = 0;
      await shelve(name, jpeg);
    },
  };
}
