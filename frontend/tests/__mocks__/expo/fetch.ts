// The phone's streaming fetch, over Node's real HTTP.
import { get } from 'node:http';
import { json } from 'node:stream/consumers';

export const fetch = jest.fn(
  (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      const request = get(url, { headers, agent: false }, (response) => {
        const chunks = response[Symbol.asyncIterator]();
        resolve({
          ok: response.statusCode === 200,
          status: response.statusCode,
          headers: { get: (name) => response.headers[name] ?? null },
          json: () => json(response),
          body: { getReader: () => ({ read: () => chunks.next() }) },
        });
      }).on('error', reject);
      signal.addEventListener('abort', () => request.destroy());
    }),
);
