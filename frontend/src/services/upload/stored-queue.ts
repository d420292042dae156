import { accountStorage, onAccountWipe } from '../account-storage';
import { emptyShelf } from './device/shelf-place';

// The only upload code that a browser loads at start-up.

const WORK_KEY = 'uploads-waiting';

onAccountWipe(emptyShelf);

export const hasStoredWork = async (userId: string): Promise<boolean> =>
  (await accountStorage(userId).getItem(WORK_KEY)) !== null;

export const markStoredWork = (
  userId: string,
  waiting: boolean,
): Promise<void> =>
  waiting
    ? accountStorage(userId).setItem(WORK_KEY, 'yes')
    : accountStorage(userId).removeItem(WORK_KEY);
