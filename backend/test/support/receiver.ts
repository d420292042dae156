import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

const WEBHOOK_SECRET = `whsec_${Buffer.from('a secret for tests only').toString('base64')}`;

/** The website's webhook address. `taken` holds what it accepted, with the signature checked. */
export async function startReceiver() {
  const receiver = {
    mode: 'up' as 'up' | 'down' | 'failing' | 'hanging',
    tries: [],
    taken: [],
  };
  const server = createServer(async (request, response) => {
    const payload = new Webhook(WEBHOOK_SECRET).verify(
      await text(request),
      request.headers,
    );
    receiver.tries.push(request.headers['webhook-id']);
    if (receiver.mode === 'down') request.socket.destroy();
    if (receiver.mode === 'failing') response.writeHead(503).end();
    if (receiver.mode !== 'up') return;
    receiver.taken.push(payload);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(receiver, {
    env: {
      WEBHOOK_URL: `http://127.0.0.1:${server.address().port}/hooks`,
      WEBHOOK_SECRET,
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
