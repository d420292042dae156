import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import request from 'supertest';
import { WEBSITE_KEY } from './sandbox';

export const PASSWORD = 'correct horse battery';
export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

export const plainJpeg = (width = 64, height = 48, background = '#4ebebb') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Real HTTP with that bearer token. */
export function clientFor(url, token?) {
  const call = (method) => (path, body?) => {
    const pending = request(url)[method](path);
    if (token) pending.auth(token, { type: 'bearer' });
    if (Buffer.isBuffer(body)) pending.type('image/jpeg');
    return body === undefined ? pending : pending.send(body);
  };
  return {
    token,
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

/** The body of a 2xx, or an error that shows the reply. */
export async function ok(pending) {
  const { status, body, text } = await pending;
  if (status >= 300)
    throw new Error(`${pending.method} ${pending.url}: ${status} ${text}`);
  return body;
}

/** Plays the website. Each maker fills in what a test leaves out, and returns the id. */
export function websiteFor(url, now = Date.now) {
  const http = clientFor(url, WEBSITE_KEY);
  const instant = () => new Date(now()).toISOString();
  const put = async (
    kind,
    { id = `${kind}-${randomUUID().slice(0, 13)}`, ...body },
  ) => {
    await ok(http.put(`/website/${kind}/${id}`, body));
    return id;
  };
  const orderBody = (eventId, photoIds, fields = {}) => ({
    eventId,
    photoIds,
    createdAt: instant(),
    type: photoIds.length > 1 ? 'pack' : photoIds.length ? 'single' : 'topup',
    gross: '25.00',
    commission: '3.75',
    fees: '0.63',
    paymentMethod: 'card',
    source: 'gallery',
    ...fields,
  });
  return {
    ...http,
    orderBody,
    /** Signs in as `${id}@example.com` with PASSWORD. */
    user: ({ id = `user-${randomUUID().slice(0, 13)}`, ...fields } = {}) =>
      put('users', {
        id,
        email: `${id}@example.com`,
        displayName: 'Léa Martin',
        locale: 'en',
        password: PASSWORD,
        ...fields,
      }),
    /** `roles` maps user ids to roles. */
    event: (roles, fields = {}) =>
      put('events', {
        name: 'Trail des Crêtes',
        startDate: instant().slice(0, 10),
        endDate: instant().slice(0, 10),
        timeZone: 'Europe/Paris',
        visibility: 'public',
        galleryUrl: 'https://photos.example.com/trail',
        members: Object.entries(roles).map(([userId, role]) => ({
          userId,
          role,
        })),
        ...fields,
      }),
    async photo(
      eventId,
      photographerId,
      {
        id = `photo-${randomUUID().slice(0, 13)}`,
        jpeg = undefined,
        ...query
      } = {},
    ) {
      const pending = http.put(
        `/website/photos/${id}`,
        jpeg ?? (await plainJpeg()),
      );
      await ok(
        pending.query({
          eventId,
          photographerId,
          sha256: sha256(id),
          bibs: '412',
          ...query,
        }),
      );
      return id;
    },
    /** Nets 20.62 unless told otherwise. */
    order: (eventId, photoIds, fields = {}) =>
      put('orders', orderBody(eventId, photoIds, fields)),
    refund: (orderId, net, fields = {}) =>
      put('refunds', { orderId, net, createdAt: instant(), ...fields }),
    bravo: (photoId, fields = {}) =>
      put('bravos', { photoId, createdAt: instant(), ...fields }),
    request: (eventId, photoId, fields = {}) =>
      put('requests', {
        eventId,
        photoId,
        bib: 412,
        kind: 'thats_me',
        email: 'runner@example.com',
        ...fields,
      }),
  };
}

/** Everyone who calls an API at that address. */
export function callersOf(url, now = Date.now) {
  const nobody = clientFor(url);
  const website = websiteFor(url, now);
  const signIn = async (userId) => {
    const { token } = await ok(
      nobody.post('/auth/login', {
        email: `${userId}@example.com`,
        password: PASSWORD,
      }),
    );
    return clientFor(url, token);
  };
  return {
    url,
    nobody,
    website,
    signIn,
    demo: async () =>
      clientFor(url, (await ok(nobody.post('/auth/demo'))).token),
    /** A new signed-in user, with one event and one photo. */
    async race({ role = 'photographer', ...fields } = {}) {
      const userId = await website.user();
      const eventId = await website.event({ [userId]: role }, fields);
      return {
        userId,
        eventId,
        photoId: await website.photo(eventId, userId),
        app: await signIn(userId),
      };
    },
  };
}
