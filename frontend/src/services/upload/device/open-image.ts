import { withCameraProfile } from '@event-photo-sales/contract/camera';
import { File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';
import { newId } from '@/utils/new-id';
import type { OpenImage } from './device.types';
import { editSteps } from './edit-steps';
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
    async saveJpeg(name, order) {
      const context = ImageManipulator.manipulate(image);
      for (const step of editSteps(image, order))
        if ('crop' in step) context.crop(step.crop);
        else if ('resize' in step) context.resize(step.resize);
        else context.rotate(step.rotate);
      // Android truncates, and 0.57 × 100 is just under 57.
      const compress = Math.min(1, order.quality / 100 + 1e-6);
      const result = await render(context);
      const { uri } = await result
        .saveAsync({ format: SaveFormat.JPEG, compress })
        .finally(() => result.release());
      await moveToShelf(uri, name);
    },
  };
}
