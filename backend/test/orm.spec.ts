import { EventEntity } from '../src/events/event.entity';
import { PlanEditEntity } from '../src/scouting/plan-edit.entity';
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
      passwordHash: 'her-hash \\? ? $1',
      locale: 'en',
    });
  for (const attempt of [write, () => api.db.transaction(write)]) {
    const { stack } = await attempt().catch((error) => error);
    expect(stack).toContain('"display_name"');
    expect(stack).not.toMatch(/lea@example|her-hash/);
  }
});

test('a second read in one transaction sees what was written since the first', async () => {
  const id = await api.website.user({ displayName: 'Before' });
  await api.db.transaction(async () => {
    const { em } = api.db;
    await em.findOne(UserEntity, id);
    await em.nativeUpdate(UserEntity, id, { displayName: 'After' });
    expect((await em.findOne(UserEntity, id)).displayName).toBe('After');
  });
});

test('a list of ids keeps one that is spelt like SQL’s null', async () => {
  const user = await api.website.user();
  const eventId = await api.website.event({ [user]: 'organizer' });
  const key = { eventId, id: 'edit' };
  const conflicts = ['null', 'NULL', 'bridge'];
  await api.db.em.insert(PlanEditEntity, { ...key, conflicts });
  expect(await api.db.em.findOne(PlanEditEntity, key)).toMatchObject({
    conflicts,
  });
});
