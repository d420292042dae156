import { useQuery } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';
import { reported } from '@/services/error-reporter';
import { shelf } from '@/services/upload/device/shelf';
import { openUploads } from '@/services/upload/running-queue';
import type { UploadState } from '@/services/upload/upload-list';
import type { UploadQueue } from '@/services/upload/upload-queue';
import { useSession } from '@/stores/session.store';

const REDRAW_MS = 200;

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

/** The list changes several times for each photo: drawing every change would hold the queue back. */
export function useUploadState({ list }: UploadQueue): UploadState {
  const [state, setState] = useState(list.state);
  useEffect(() => {
    const redrawSoon = throttle(() => setState(list.state), REDRAW_MS, {
      leading: false,
    });
    redrawSoon();
    const unsubscribe = list.store.subscribe(redrawSoon);
    return () => {
      unsubscribe();
      redrawSoon.cancel();
    };
  }, [list]);
  return state;
}

/** An address for that file of the queue, for as long as it is shown. */
export function useShelfUri(name: string): string | undefined {
  const [found, setFound] = useState<{ name: string; uri: string }>();
  useEffect(() => {
    let shown = true;
    // It is gone when its photo has just been sent, and the row is about to change.
    const link = shelf
      .link(name)
      .catch(reported('Showing a preview', { expected: true }));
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
