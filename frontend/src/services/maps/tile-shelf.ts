import { Directory, File, Paths } from 'expo-file-system';
import { STORED } from '@/services/storage-keys';
import type { TileShelf } from './tile-shelf.types';

// Not the cache folder, which the system may empty on the night before the race.
const folderOf = (eventId?: string) =>
  new Directory(
    Paths.document,
    STORED.account.files.maps.folder,
    ...(eventId ? [eventId] : []),
  );

export const tileShelf: TileShelf = {
  async contents(eventId) {
    const folder = folderOf(eventId);
    if (!folder.exists) return { names: [], bytes: 0 };
    const { files = [], size = 0 } = folder.info();
    return { names: files, bytes: size };
  },

  async read(eventId, name) {
    const file = new File(folderOf(eventId), name);
    return file.exists ? `data:;base64,${await file.base64()}` : null;
  },

  async write(eventId, name, data) {
    const draft = new File(folderOf(eventId), 'draft');
    draft.create({ intermediates: true, overwrite: true });
    if (data.length) draft.write(data);
    draft.moveSync(new File(folderOf(eventId), name), { overwrite: true });
  },

  async remove(eventId) {
    const folder = folderOf(eventId);
    if (folder.exists) folder.delete();
  },
};
