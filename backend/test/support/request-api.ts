import { ok } from './clients';
import { eventually } from './eventually';
import { startReceiver } from './receiver';
import { useApi } from './test-api';

export const PACK = { type: 'pack', bib: 412 };

/** An API whose webhooks are received, for a whole file of tests on requests. */
export function useRequestApi() {
  const env = {};
  let receiver;
  beforeAll(async () => {
    receiver = await startReceiver();
    Object.assign(env, receiver.env);
  });
  afterAll(() => receiver.stop());
  const api = useApi(env);

  /** A race whose `photoId` has bib 412, and whose `missedId` has none. */
  async function race() {
    const made = await api.race();
    const { app, eventId, userId } = made;
    const missedId = await api.website.photo(eventId, userId, { bibs: '' });
    return {
      ...made,
      missedId,
      claim: (fields = {}) => api.website.request(eventId, missedId, fields),
      read: (id) => ok(app.get(`/requests/${id}`)),
      approve: (id) => app.post(`/requests/${id}/approve`),
      reject: (id) => app.post(`/requests/${id}/reject`),
      missed: () => ok(app.get(`/photos/${missedId}`)),
    };
  }

  /** The texts queued for that address, oldest first. */
  async function mailsTo(email) {
    const { rows } = await api.db.execute(
      `select data ->> 'text' as text from pgboss.job where name = 'mail' and data ->> 'to' = $1 order by created_on`,
      [email],
    );
    return rows.map(({ text }) => text);
  }

  return {
    api,
    race,
    mailsTo,
    mailsAbout: async (email) => (await mailsTo(email)).length,
    hookAbout: (id, type?) =>
      eventually(() => {
        const hooks = receiver.taken.filter(
          (hook) => hook.data.requestId === id && (!type || hook.type === type),
        );
        expect(hooks).toHaveLength(1);
        return hooks[0];
      }),
  };
}
