import { reported, reportError } from '@/services/error-reporter';
import { pendingEdits } from '@/stores/scouting/scouting.store';
import { readOwner } from '@/services/account-storage';
import { countUnsentPhotos } from '@/services/upload/stored-queue';

/** What exists only on this device. */
export interface UnsentWork {
  photos: number;
  edits: number;
}

// What cannot be read cannot be sent, and must not bar the way in or out.
const none = (error: unknown) =>
  reportError(error, 'Counting unsent work') ?? 0;

/** That of the account whose data the device holds, unless it is `except`'s. Nothing if all was sent. */
export async function findUnsentWork(
  except?: string,
): Promise<UnsentWork | undefined> {
  const owner = await readOwner().catch(reported('Counting unsent work'));
  if (!owner || owner === except) return undefined;
  const [photos, edits] = await Promise.all([
    countUnsentPhotos(owner).catch(none),
    pendingEdits.peek(owner).then(({ edits }) => edits.length, none),
  ]);
  return photos || edits ? { photos, edits } : undefined;
}

/** Refuses a sign-in that would erase another account's work. */
export class WorkWouldBeLost extends Error {
  constructor(readonly work: UnsentWork) {
    super('Another account has unsent work on this device');
  }
}
