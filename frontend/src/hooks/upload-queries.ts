import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { shelf } from '../services/upload/device/shelf';
import { openUploads } from '../services/upload/running-queue';
import { useSession } from '../stores/session.store';

export function useUploadQueue() {
  const userId = useSession((state) => state.session?.user.id);
  return useQuery({
    queryKey: ['upload-queue'],
    queryFn: () => openUploads(userId!),
    enabled: Boolean(userId),
    structuralSharing: false,
    meta: { store: 'never' },
  });
}

/** An address for that file of the queue, for as long as it is shown. */
export function useShelfUri(name: string): string | undefined {
  const [found, setFound] = useState<{ name: string; uri: string }>();
  useEffect(() => {
    let shown = true;
    // It is gone when its photo has just been sent, and the row is about to change.
    const link = shelf.link(name).catch(() => undefined);
    void link.then(
      (made) => shown && made && setFound({ name, uri: made.uri }),
    );
    return () => {
      shown = false;
      void link.then((made) => made?.release());
    };
  }, [name]);
  return found?.name === name ? found.uri : undefined;
}
