import { useConnection } from '@/stores/connection.store';
import { useLive } from '@/stores/live/live.store';

/** A stream can seem open for a while after the network has gone. */
export function useIsLive(): boolean {
  const connected = useLive((live) => live.connected);
  return useConnection((connection) => connection.online) && connected;
}
