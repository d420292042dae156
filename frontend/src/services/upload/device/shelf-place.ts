import { Directory, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when it likes.
// plugins/without-icloud-backup.js keeps this one out of backups.
export const shelfFolder = () => new Directory(Paths.document, 'uploads');

export async function emptyShelf(): Promise<void> {
  const folder = shelfFolder();
  if (folder.exists) folder.delete();
}
