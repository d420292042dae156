import { createParser } from 'eventsource-parser';
import { get, type IncomingMessage } from 'node:http';
import { eventually } from './eventually';

/** Reads `GET /live` over real HTTP. Resolves once the server has answered. */
export async function openLive(url, token, headers = {}, onMessage?) {
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    get(
      `${url}/live`,
      { headers: { authorization: `Bearer ${token}`, ...headers } },
      resolve,
    ).on('error', reject),
  );
  const messages = [];
  const stream = {
    response,
    messages,
    heartbeats: 0,
    lastId: undefined as string | undefined,
    closed: new Promise((resolve) => response.once('close', resolve)),
    close: () => void response.destroy(),
    of: (type) => messages.filter((message) => message.type === type),
    idsOf: (type) => stream.of(type).map(({ data }) => data.id),
    /** Waits for a message of that type, about that thing if one is named. */
    until: (type, id?) =>
      eventually(() => {
        const found = stream.of(type).find(({ data }) => !id || data.id === id);
        if (!found) throw new Error(`No ${type} ${id ?? ''} on the stream`);
        return found;
      }),
  };
  const parser = createParser({
    onComment: () => stream.heartbeats++,
    onEvent({ event, id, data }) {
      stream.lastId = id ?? stream.lastId;
      const message = { type: event, seq: Number(id), data: JSON.parse(data) };
      if (onMessage) onMessage(message);
      else messages.push(message);
    },
  });
  response.setEncoding('utf8').on('data', parser.feed);
  response.on('error', () => {});
  return stream;
}
