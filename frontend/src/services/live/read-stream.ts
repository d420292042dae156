import {
  HEARTBEAT_MS,
  type LiveEvent,
  type LiveSignal,
} from '@event-photo-sales/contract';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { FailedCall, failureOfReply } from '@/services/failure';
import { endSessionIfRefused } from '@/services/http';
import { useSession } from '@/stores/session.store';
import { apiUrl } from '@/services/api-address';

const SILENCE_MS = 2.5 * HEARTBEAT_MS;

export type Message = LiveEvent | LiveSignal;

interface StreamReader {
  onMessage: (message: Message) => void;
  /** On any bytes, a heartbeat included. */
  onHeard?: () => void;
}

/** On iOS, the body of a connection that died before its first read never ends, even on an abort. */
export const unlessAborted = <Value>(
  read: Promise<Value>,
  signal: AbortSignal,
) =>
  new Promise<Value>((resolve, reject) => {
    const giveUp = () => reject(new FailedCall('The stream was given up'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    void read
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', giveUp));
  });

function unreachable(error: Error): never {
  throw new FailedCall(error.message);
}

/** Reads `GET /live` from `after`, until it ends, fails, goes silent or is aborted. */
export async function readStream(
  after: number,
  abort: AbortController,
  { onMessage, onHeard }: StreamReader,
): Promise<void> {
  const authorization = `Bearer ${useSession.getState().session?.token}`;
  const parser = createParser({
    onEvent({ event: type, id, data: text }) {
      if (abort.signal.aborted) return;
      const data = JSON.parse(text) as LiveEvent['data'] | { seq: number };
      onMessage(
        'id' in data
          ? ({ type, seq: Number(id), data } as LiveEvent)
          : ({ type, seq: data.seq } as LiveSignal),
      );
    },
  });
  const watch = () => setTimeout(() => abort.abort(), SILENCE_MS);
  let watchdog = watch();
  try {
    const response = await fetch(apiUrl('/live'), {
      signal: abort.signal,
      headers: {
        accept: 'text/event-stream',
        authorization,
        'last-event-id': String(after),
      },
    }).catch(unreachable);
    if (!response.ok) {
      // A proxy's refusal is not JSON.
      const reply: unknown = await unlessAborted(
        response.json(),
        abort.signal,
      ).catch(() => undefined);
      const refusal = new FailedCall(
        `Status ${response.status}`,
        failureOfReply(reply, response.headers.get('retry-after')),
      );
      await endSessionIfRefused(refusal, authorization);
      throw refusal;
    }
    const reader = response.body!.getReader();
    const decoder = new TextDecoder();
    for (;;) {
      const { done, value } = await unlessAborted(
        reader.read().catch(unreachable),
        abort.signal,
      );
      if (done) return;
      clearTimeout(watchdog);
      watchdog = watch();
      onHeard?.();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    abort.abort();
  }
}
