import { shelf } from './device/shelf';
import { isFinished, originalOf, type UploadItem } from './upload-item';

// One small record for each photo, so that a change costs the same in a queue of thousands.
const RECORD_SUFFIX = '.v1.json';

const recordOf = ({ id }: UploadItem) => id + RECORD_SUFFIX;

/** The record comes first: a kill between deletions then leaves only strays. */
function filesOf(item: UploadItem | undefined): string[] {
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
  const kept = filesOf(after);
  if (after && kept.length)
    await shelf.writeText(
      recordOf(after),
      JSON.stringify({ userId, item: after }),
    );
  for (const name of filesOf(before))
    if (!kept.includes(name)) await shelf.remove(name);
}

/** Also deletes the files of no item, which a killed app leaves. */
export async function readItems(userId: string): Promise<UploadItem[]> {
  const names = await shelf.names();
  const items: UploadItem[] = [];
  for (const name of names.filter((name) => name.endsWith(RECORD_SUFFIX))) {
    const item = parse(await shelf.readText(name), userId);
    if (item)
      items.push(
        item.state === 'uploading' ? { ...item, state: 'queued' } : item,
      );
  }
  const kept = new Set(items.flatMap(filesOf));
  for (const name of names) if (!kept.has(name)) await shelf.remove(name);
  return items.sort((a, b) => a.position - b.position);
}

function parse(text: string, userId: string): UploadItem | undefined {
  try {
    const record: { userId: string; item: UploadItem } = JSON.parse(text);
    return record.userId === userId ? record.item : undefined;
  } catch {
    // Cut short by a power loss: one photo must not lock the others out.
    return undefined;
  }
}
