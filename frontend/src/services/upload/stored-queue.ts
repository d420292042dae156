import {
  accountStorage,
  onAccountErase,
  onAccountWipe,
} from '@/services/account-storage';
import { emptyShelf } from './device/shelf-place';
import { eraseQueue, peekQueue } from './item-records';
import { photosLeftIn } from './upload-item';

// What the rest of the app needs of the queue. A browser loads no other upload code at start-up.

onAccountWipe(emptyShelf);
onAccountErase(eraseQueue);

export async function countUnsentPhotos(userId: string): Promise<number> {
  const { items, intakes } = await peekQueue(userId);
  return (
    items.filter((item) => !item.unwanted).length +
    photosLeftIn(intakes.filter((intake) => !intake.cut))
  );
}

export const hasStoredWork = async (userId: string): Promise<boolean> =>
  (await accountStorage(userId).getItem('uploadsWaiting')) !== null;

export const markStoredWork = (
  userId: string,
  waiting: boolean,
): Promise<void> =>
  waiting
    ? accountStorage(userId).setItem('uploadsWaiting', 'yes')
    : accountStorage(userId).removeItem('uploadsWaiting');
