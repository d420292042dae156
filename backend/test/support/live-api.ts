import { LiveLog } from '../../src/live/live-log';
import { ok } from './clients';
import { openLive } from './live-client';
import { useApi } from './test-api';

const NOON = '2026-06-14T10:00:00Z';

/** An API at noon in Paris, whose streams are closed after each test. */
export function useLiveApi() {
  const api = useApi({ LIVE_STREAMS_PER_USER: '3' }, NOON);
  beforeEach(() => api.clock.set(NOON));

  const open = [];
  afterEach(() => open.splice(0).forEach((stream) => stream.close()));

  async function watch(app, lastId?) {
    const headers = lastId === undefined ? {} : { 'last-event-id': lastId };
    const stream = await openLive(api.url, app.token, headers);
    open.push(stream);
    await stream.until('ready');
    return stream;
  }

  const today = (app) => ok(app.get('/today?timeZone=Europe/Paris&fold=true'));
  const ago = (ms) => new Date(api.clock.now() - ms).toISOString();
  const publish = (work) =>
    api.db.transaction(async () => work(api.get(LiveLog)));

  return { api, open, watch, today, ago, publish };
}
