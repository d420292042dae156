import { useEffect } from 'react';
import { reported } from '@/services/error-reporter';
import { hasStoredWork } from '@/services/upload/stored-queue';
import { useConnection } from '@/stores/connection.store';
import { useSession } from '@/stores/session.store';

async function resume(userId: string): Promise<void> {
  if (!(await hasStoredWork(userId))) return;
  // Through the screen's chunk: what two lazy chunks share, a browser loads at start-up.
  const { openUploads } = await import('@/screens/upload-screen');
  if (useSession.getState().session?.user.id === userId)
    await openUploads(userId);
}

/** Starts the stored queue. A start that fails, as when its code cannot be fetched, is tried again on reconnection. */
export function useUploadResume(userId: string): void {
  const online = useConnection((state) => state.online);
  useEffect(() => {
    if (online) resume(userId).catch(reported('Resuming uploads'));
  }, [userId, online]);
}
