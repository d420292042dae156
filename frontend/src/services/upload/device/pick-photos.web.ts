import type { PhotoPick, PickedPhoto } from './device.types';
import { shelve } from './shelf.web';

/** Not expo-image-picker, whose browser version loads every picked file at once. */
export async function pickPhotos(): Promise<PhotoPick> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
    hidden: true,
  });
  // Safari tells a detached input nothing.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  // Asks the browser not to evict the queue when space runs low.
  void navigator.storage?.persist();
  const photos = Array.from(input.files ?? [], (file): PickedPhoto => ({
    name: file.name,
    // A stored File can be a mere link to a memory card, so its bytes are copied.
    keepAs: async (name) => shelve(name, new Blob([await file.arrayBuffer()])),
  }));
  return { photos };
}

/** A browser keeps no pick through a reload. */
export const takePendingPick = async (): Promise<undefined> => undefined;
