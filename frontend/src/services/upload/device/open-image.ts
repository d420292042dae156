import { withCameraProfile } from '@event-photo-sales/contract/camera';
import { File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';
import { newId } from '../../../utils/new-id';
import type { OpenImage } from './device.types';
import { moveToShelf, shelved } from './shelf';

// The garbage collector does not see native pixels, so each image is released by hand.
const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

/** The manipulator opens files only, and the original must keep its bytes. */
async function decode(original: File) {
  const profiled = withCameraProfile(await original.bytes());
  if (!profiled) return render(ImageManipulator.manipulate(original.uri));
  const copy = new File(Paths.cache, `${newId()}.jpg`);
  try {
    copy.create();
    copy.write(profiled);
    return await render(ImageManipulator.manipulate(copy.uri));
  } finally {
    if (copy.exists) copy.delete();
  }
}

export async function openImage(source: string): Promise<OpenImage> {
  const image = await decode(shelved(source));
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
