import { File } from 'expo-file-system';
import type { Shelf } from './device.types';
import { shelfFolder } from './shelf-place';

const DRAFT = '.draft';

export const shelved = (name: string) => new File(shelfFolder(), name);

/** Takes over a file that the picker or the manipulator left in the cache. */
export async function moveToShelf(uri: string, name: string): Promise<void> {
  shelfFolder().create({ idempotent: true });
  await new File(uri).move(shelved(name), { overwrite: true });
}

/** A move deletes its target first, so a kill can leave only the draft. Gives the file's name afterwards. */
function finishMove(name: string): string {
  const target = name.replace(DRAFT, '');
  if (target === name || shelved(target).exists) return name;
  shelved(name).moveSync(shelved(target));
  return target;
}

export const shelf: Shelf = {
  async names() {
    const folder = shelfFolder();
    return folder.exists
      ? folder.list().map(({ name }) => finishMove(name))
      : [];
  },

  readText: (name) => shelved(name).text(),

  async writeText(name, text) {
    const draft = shelved(name + DRAFT);
    draft.create({ intermediates: true, overwrite: true });
    draft.write(text);
    draft.moveSync(shelved(name), { overwrite: true });
  },

  readBytes: (name) => shelved(name).bytes(),

  link: async (name) => ({ uri: shelved(name).uri, release() {} }),

  async remove(name) {
    const file = shelved(name);
    if (file.exists) file.delete();
  },
};
