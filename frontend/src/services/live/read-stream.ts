import {
  HEARTBEAT_MS,
  type LiveEvent,
  type LiveSignal,
} from '@event-photo-sales/contract';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { endSession, useSession } from '@/stores/session.store';
import { apiUrl } from '@/services/api-address';
import { failureOfReply } from '@/services/failure';

const SILENCE_MS = 2.5 * HEARTBEAT_MS;

export type Message = LiveEvent | LiveSignal;

interface StreamReader {
  onMessage(message: Message): void;
  /** On any bytes, a heartbeat included. */
  onHeard?(): void;
}

/** On iOS, the body of a connection that died before its first read never ends, even on an abort. */
const unlessAborted = <Value>(read: Promise<Value>, signal: AbortSignal) =>
  new Promise<Value>((resolve, reject) => {
    const giveUp = () => reject(new Error('The stream was given up'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    read
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', giveUp));
  });

/** Reads `GET /live` from `after`, until it ends, fails, goes silent or is aborted. */
export async function readStream(
  after: number,
  abort: AbortController,
  { onMessage, onHeard }: StreamReader,
): Promise<void> {
  const token = useSession.getState().session?.token;
  const parser = createParser({
    onEvent({ event: type, id, data: text }) {
      if (abort.signal.aborted) return;
      const data = JSON.parse(text);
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
        authorization: `Bearer ${token}`,
        'last-event-id': String(after),
      },
    });
    if (!response.ok) {
      const reply = await unlessAborted(response.json(), abort.signal);
      return await onRefusal(reply, token);
    }
    const reader = response.body!.getReader();
    const decoder = new TextDecoder();
    for (;;) {
      const { done, value } = await unlessAborted(reader.read(), abort.signal);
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

async function onRefusal(reply: unknown, token?: string): Promise<void> {
  const { session } = useSession.getState();
  if (
    failureOfReply(reply).code === 'unauthorized' &&
    session &&
    session.token === token
  )
    await endSession({ expired: true });
}
