import {
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';
import type { OpenImage } from './device.types';
import { moveToShelf, shelved } from './shelf';

// The garbage collector does not see native pixels, so each image is released by hand.
const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

export async function openImage(source: string): Promise<OpenImage> {
  const image = await render(ImageManipulator.manipulate(shelved(source).uri));
  return {
    width: image.width,
    height: image.height,
    close: () => image.release(),
    async saveJpeg(name, { rotate, crop, size, quality }) {
      const context = ImageManipulator.manipulate(image);
      if (rotate) context.rotate(rotate);
      if (crop) context.crop(crop);
      if (
        size.width !== (crop ?? image).width ||
        size.height !== (crop ?? image).height
      )
        context.resize(size);
      const result = await render(context);
      const { uri } = await result
        .saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 })
        .finally(() => result.release());
      await moveToShelf(uri, name);
    },
  };
}
