import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File } from 'expo-file-system';
import { bytesToHex } from '@noble/hashes/utils';
import type { Shelf } from './device.types';
import { shelfFolder } from './shelf-place';

export const shelved = (name: string) => new File(shelfFolder(), name);

/** Takes over a file that the picker or the manipulator left in the cache. */
export async function moveToShelf(uri: string, name: string): Promise<void> {
  shelfFolder().create({ idempotent: true });
  await new File(uri).move(shelved(name), { overwrite: true });
}

export const shelf: Shelf = {
  async names() {
    const folder = shelfFolder();
    return folder.exists ? folder.list().map((file) => file.name) : [];
  },

  readText: (name) => shelved(name).text(),

  async writeText(name, text) {
    const draft = shelved('draft');
    draft.create({ intermediates: true, overwrite: true });
    draft.write(text);
    draft.moveSync(shelved(name), { overwrite: true });
  },

  async sha256(name) {
    const bytes = await shelved(name).bytes();
    return bytesToHex(
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    );
  },

  link: async (name) => ({ uri: shelved(name).uri, release() {} }),

  async remove(name) {
    const file = shelved(name);
    if (file.exists) file.delete();
  },
};
