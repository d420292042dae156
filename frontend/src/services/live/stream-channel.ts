import { AppState } from 'react-native';
import { setOnline, useConnection } from '@/stores/connection.store';
import { http } from '@/services/http';
import { channelOver, type Push, type PushChannel } from './push-channel';
import { readStream } from './read-stream';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** With jitter, so that a restarted server is not met by every phone at once. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) *
  (1 - Math.random() / 2);

/** The channel on `GET /live`. `readSnapshot` gives the `seq` that it goes on from. */
export const createStreamChannel = (
  readSnapshot: () => Promise<number>,
): PushChannel => channelOver((emit) => keepConnected(readSnapshot, emit));

function keepConnected(
  readSnapshot: () => Promise<number>,
  emit: (push: Push) => void,
): () => void {
  let position: number | undefined;
  let failures = 0;
  let heardAt = 0;
  let ready = false;
  let attempt: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    clearTimeout(retry);
    attempt?.abort();
    attempt = undefined;
    emit({ type: 'lost', heardAt });
  }

  async function read(abort: AbortController): Promise<void> {
    const after = position ?? (await readSnapshot());
    if (abort.signal.aborted) return;
    await readStream((position = after), abort, {
      onHeard: () => (heardAt = Date.now()),
      onMessage(message) {
        position = message.seq;
        emit(message);
        if (message.type === 'reload') {
          // It is not live again until it goes on from a new snapshot.
          position = undefined;
          failures = 0;
          abort.abort();
        } else if (message.type === 'ready') {
          failures = 0;
          ready = true;
          setOnline(true);
        }
      },
    });
  }

  async function connect(): Promise<void> {
    const own = (attempt = new AbortController());
    ready = false;
    await read(own).catch(() => undefined);
    if (attempt !== own) return;
    disconnect();
    // Its reply, or the lack of one, decides whether the app says "Offline".
    if (!ready && useConnection.getState().online)
      http.get('/health').catch(() => undefined);
    retry = setTimeout(connect, retryDelay(failures++));
  }

  function reconnect(): void {
    disconnect();
    void connect();
  }

  // A socket that slept with the app, or outlived its network, can look open and be dead.
  let away = AppState.currentState === 'background';
  const resume = AppState.addEventListener('change', (state) => {
    if (state === 'active' && away) reconnect();
    if (state !== 'inactive') away = state === 'background';
  });
  const stopWatching = useConnection.subscribe(({ online }) => {
    const open = attempt !== undefined && ready;
    if (online !== open) reconnect();
  });
  void connect();
  return () => {
    resume.remove();
    stopWatching();
    disconnect();
  };
}
