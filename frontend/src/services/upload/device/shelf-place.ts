import { Directory, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when it likes.
export const shelfFolder = () => new Directory(Paths.document, 'uploads');

export async function emptyShelf(): Promise<void> {
  const folder = shelfFolder();
  if (folder.exists) folder.delete();
}
