import { ok } from './clients';

/** Every route of the OpenAPI document, with its access rule. */
export async function listRoutes(api) {
  const document = await ok(api.nobody.get('/api-json'));
  const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method,
      operation,
      rule: operation['x-access'],
      name: `${method.toUpperCase()} ${path}`,
    })),
  );
  return { routes, schemas: document.components.schemas };
}

/** The id that a route's `{id}` stands for. */
export function idFor(
  { path },
  { eventId, photoId, requestId, orderId, userId },
) {
  const kind = /([a-z]+)\/\{id\}/.exec(path)?.[1];
  return (
    {
      events: eventId,
      photos: photoId,
      requests: requestId,
      orders: orderId,
      users: userId,
    }[kind] ?? 'x'
  );
}

export async function raceWithEverything(api) {
  const race = await api.race({ role: 'organizer' });
  const requestId = await api.website.request(race.eventId, race.photoId);
  return {
    ...race,
    requestId,
    orderId: await api.website.order(race.eventId, [race.photoId]),
  };
}
