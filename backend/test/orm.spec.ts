import { EventEntity } from '../src/events/event.entity';
import { UserEntity } from '../src/users/user.entity';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });

test('an entity reads a day as a day, and an instant as a date', async () => {
  const event = {
    id: 'days',
    name: `L'étape \\? $1 :name`,
    startDate: '2026-06-14',
    endDate: '2026-06-15',
    timeZone: 'UTC',
    endsAt: new Date('2026-06-15T18:00:00.123Z'),
    visibility: 'public',
    galleryUrl: 'https://example.com/?race=1',
  };
  await api.db.em.insert(EventEntity, { ...event });
  expect(await api.db.em.findOne(EventEntity, 'days')).toMatchObject(event);
});

test('a failed write quotes none of its values, since its error is logged', async () => {
  const write = () =>
    api.db.em.insert(UserEntity, {
      id: 'lea',
      email: 'lea@example.com',
      passwordHash: 'her-hash',
      locale: 'en',
    });
  for (const attempt of [write, () => api.db.transaction(write)]) {
    const { stack } = await attempt().catch((error) => error);
    expect(stack).toContain('"display_name"');
    expect(stack).not.toMatch(/lea@example|her-hash/);
  }
});
