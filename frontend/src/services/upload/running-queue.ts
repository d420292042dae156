import { onSessionEnd } from '@/stores/session.store';
import { createTurns } from '@/utils/in-turn';
import { UploadList } from './upload-list';
import { UploadQueue } from './upload-queue';

const inTurn = createTurns();
let running: { userId: string; queue: UploadQueue } | undefined;

async function close(): Promise<void> {
  const queue = running?.queue;
  running = undefined;
  await queue?.close();
}

/** The account's queue, started if need be. It runs until the session ends, whichever screen is open. */
export const openUploads = (userId: string): Promise<UploadQueue> =>
  inTurn(async () => {
    if (running?.userId !== userId) {
      await close();
      const list = await UploadList.read(userId);
      running = { userId, queue: new UploadQueue(list) };
    }
    return running.queue;
  });

export const closeUploads = (): Promise<void> => inTurn(close);

onSessionEnd(closeUploads);
