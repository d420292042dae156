import { clear, createStore } from 'idb-keyval';
import { STORED } from '@/services/storage-keys';

export const shelfStore = createStore(
  STORED.account.files.uploads.database,
  'files',
);

export const emptyShelf = (): Promise<void> => clear(shelfStore);
