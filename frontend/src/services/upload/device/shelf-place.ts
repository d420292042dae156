import { Directory, Paths } from 'expo-file-system';
import { STORED } from '@/services/storage-keys';

// Not the cache folder, which the system empties when it likes.
export const shelfFolder = () =>
  new Directory(Paths.document, STORED.account.files.uploads.folder);

export async function emptyShelf(): Promise<void> {
  const folder = shelfFolder();
  if (folder.exists) folder.delete();
}
