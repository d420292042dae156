import { del, get, keys, set } from 'idb-keyval';
import type { Shelf } from './device.types';
import { shelfStore } from './shelf-place.web';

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
  readBytes: async (name) =>
    new Uint8Array(await (await shelved(name)).arrayBuffer()),

  async link(name) {
    const uri = URL.createObjectURL(await shelved(name));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
