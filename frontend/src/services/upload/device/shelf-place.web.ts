import { clear, createStore } from 'idb-keyval';

export const shelfStore = createStore('uploads', 'files');

export const emptyShelf = (): Promise<void> => clear(shelfStore);
