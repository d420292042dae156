import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { STORED } from '@/services/storage-keys';
import type { TileShelf } from './tile-shelf.types';

const store = createStore(STORED.account.files.maps.database, 'tiles');

// Keys are [eventId, name], and an array sorts after any text.
const rangeOf = (eventId?: string) =>
  eventId
    ? IDBKeyRange.bound([eventId], [eventId, []])
    : IDBKeyRange.lowerBound([]);

const asAddress = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error!);
    reader.readAsDataURL(blob);
  });

export const tileShelf: TileShelf = {
  contents: (eventId) =>
    store('readonly', async (tiles) => {
      const [keys, blobs] = await Promise.all([
        promisifyRequest(tiles.getAllKeys(rangeOf(eventId))),
        promisifyRequest<Blob[]>(tiles.getAll(rangeOf(eventId))),
      ]);
      return {
        names: (keys as [string, string][]).map(([, name]) => name),
        bytes: blobs.reduce((sum, blob) => sum + blob.size, 0),
      };
    }),

  async read(eventId, name) {
    const blob = await get<Blob>([eventId, name], store);
    return blob ? asAddress(blob) : null;
  },

  write: (eventId, name, data) => set([eventId, name], new Blob([data]), store),

  remove: (eventId) => del(rangeOf(eventId) as unknown as IDBValidKey, store),
};
