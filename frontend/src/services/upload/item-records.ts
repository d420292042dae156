import { reportError } from '@/services/error-reporter';
import { STORED } from '@/services/storage-keys';
import { shelf } from './device/shelf';
import {
  type Intake,
  isFinished,
  originalOf,
  type UploadItem,
} from './upload-item';

// One small record for each photo, so that a change costs the same in a queue of thousands.
const RECORD_SUFFIX = `.v${STORED.account.files.uploads.version}.json`;

interface StoredRecord {
  userId: string;
  item?: UploadItem;
  intake?: Intake;
}

const recordOf = ({ id }: { id: string }) => id + RECORD_SUFFIX;

/** The record comes first: a kill between deletions then leaves only strays. */
function filesOf({ item, intake }: Partial<StoredRecord>): string[] {
  if (intake) return [recordOf(intake)];
  if (!item || isFinished(item)) return [];
  const { prepared } = item;
  return [
    recordOf(item),
    originalOf(item),
    ...(prepared ? [prepared.file, prepared.thumbnail] : []),
  ];
}

/** Stores the change, then deletes the files that are no longer needed. */
export async function storeChange(
  userId: string,
  before?: UploadItem,
  after?: UploadItem,
): Promise<void> {
  const kept = filesOf({ item: after });
  if (after && kept.length)
    await shelf.writeText(
      recordOf(after),
      JSON.stringify({ userId, item: after }),
    );
  for (const name of filesOf({ item: before }))
    if (!kept.includes(name)) await shelf.remove(name);
}

export const storeIntake = (userId: string, intake: Intake): Promise<void> =>
  shelf.writeText(recordOf(intake), JSON.stringify({ userId, intake }));

export const removeIntake = (intake: Intake): Promise<void> =>
  shelf.remove(recordOf(intake));

/** Every account's. */
async function readRecords(): Promise<StoredRecord[]> {
  const names = (await shelf.names()).filter((name) =>
    name.endsWith(RECORD_SUFFIX),
  );
  const texts = await Promise.all(names.map(readUnlessGone));
  return texts.flatMap((text) => {
    if (!text) return [];
    try {
      return JSON.parse(text) as StoredRecord;
    } catch (error) {
      reportError(error, 'Reading the upload queue');
      // Cut short by a power loss: one photo must not lock the others out.
      return [];
    }
  });
}

/** A running queue deletes the record of each photo that it sends. */
const readUnlessGone = (name: string): Promise<string> =>
  shelf.readText(name).catch(async (error) => {
    if ((await shelf.names()).includes(name)) throw error;
    return '';
  });

function queueOf(userId: string, records: StoredRecord[]) {
  const own = records.filter((record) => record.userId === userId);
  const items = own
    .flatMap(({ item }): UploadItem | UploadItem[] =>
      item?.state === 'uploading' ? { ...item, state: 'queued' } : (item ?? []),
    )
    .sort((a, b) => a.position - b.position);
  const intakes = own
    .flatMap(({ intake }) => intake ?? [])
    .map((intake) =>
      // A kill can fall between the photo's record and its intake's.
      intake.left && !intake.cut && items.some(({ id }) => id === intake.nextId)
        ? { ...intake, left: intake.left - 1 }
        : intake,
    );
  return { items, intakes };
}

/** Changes nothing, so it is safe beside a running queue. */
export const peekQueue = async (userId: string) =>
  queueOf(userId, await readRecords());

/** Also deletes the files of no record, which a killed app leaves. */
export async function readQueue(userId: string) {
  const records = await readRecords();
  const kept = new Set(records.flatMap(filesOf));
  for (const name of await shelf.names())
    if (!kept.has(name)) await shelf.remove(name);
  return queueOf(userId, records);
}

export async function eraseQueue(userId: string): Promise<void> {
  for (const record of await readRecords())
    if (record.userId === userId)
      for (const name of filesOf(record)) await shelf.remove(name);
}
