import { sha256 } from '@noble/hashes/sha2';
import { del, get, keys, set } from 'idb-keyval';
import { bytesToHex } from '@noble/hashes/utils';
import type { Shelf } from './device.types';
import { shelfStore } from './shelf-place.web';

const HASH_CHUNK = 2 ** 20;

export async function shelved<Content = Blob>(name: string): Promise<Content> {
  const content = await get<Content>(name, shelfStore);
  if (content === undefined) throw new Error(`${name} is not on the shelf`);
  return content;
}

export const shelve = (name: string, content: Blob | string): Promise<void> =>
  set(name, content, shelfStore);

export const shelf: Shelf = {
  names: () => keys<string>(shelfStore),
  readText: shelved<string>,
  writeText: shelve,
  remove: (name) => del(name, shelfStore),

  // Not `crypto.subtle`, which a page served over plain HTTP lacks.
  async sha256(name) {
    const blob = await shelved(name);
    const hash = sha256.create();
    for (let at = 0; at < blob.size; at += HASH_CHUNK)
      hash.update(
        new Uint8Array(await blob.slice(at, at + HASH_CHUNK).arrayBuffer()),
      );
    return bytesToHex(hash.digest());
  },

  async link(name) {
    const uri = URL.createObjectURL(await shelved(name));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
