import { imageKeyBytes } from '@event-photo-sales/contract/camera';
import { sha256 } from './device/sha256';
import { shelf } from './device/shelf';
import { originalOf, type UploadItem } from './upload-item';

/** Android's picker blanks a photo's position, which changes its hash but not its image key. */
export async function keysOf(item: UploadItem) {
  const file = await shelf.readBytes(originalOf(item));
  const image = imageKeyBytes(file);
  return {
    sha256: await sha256(file),
    imageKey: image ? await sha256(image) : null,
  };
}
