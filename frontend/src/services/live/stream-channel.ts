import { AppState } from 'react-native';
import { reported, reportError } from '@/services/error-reporter';
import { http } from '@/services/http';
import { Lane, restAfter } from '@/services/retry';
import { setOnline, useConnection } from '@/stores/connection.store';
import { channelOver, type Push, type PushChannel } from './push-channel';
import { readStream, unlessAborted } from './read-stream';

const PACE = { firstMs: 500, longestMs: 30_000, jitter: true };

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
  const life = new AbortController();
  const lane = new Lane(() => connect, life.signal);

  function disconnect(): void {
    attempt?.abort();
    attempt = undefined;
    emit({ type: 'lost', heardAt });
  }

  async function read(abort: AbortController): Promise<void> {
    const after =
      position ?? (await unlessAborted(readSnapshot(), abort.signal));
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

  async function connect(): Promise<number | void> {
    const own = (attempt = new AbortController());
    ready = false;
    const error = await read(own).catch((error: unknown) => error);
    if (error) reportError(error, 'Live stream');
    if (attempt !== own) return;
    disconnect();
    // Its reply, or the lack of one, decides whether the app says "Offline".
    if (!ready && useConnection.getState().online)
      http.get('/health').catch(reported('Connection probe'));
    return restAfter(error, ++failures, PACE);
  }

  function reconnect(): void {
    disconnect();
    lane.hurry();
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
  lane.wake();
  return () => {
    life.abort();
    resume.remove();
    stopWatching();
    disconnect();
  };
}
