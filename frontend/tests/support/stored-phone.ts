import { join } from 'node:path';
import { plannedRace } from '../../../backend/test/support/race-plan';

export const RELEASES = join(__dirname, '../fixtures');
export const USER_ID = 'stored-user';

/** The same race on any new API, so that what one phone stored can be sent to another server. */
export async function storedRace(api) {
  const race = await plannedRace(api, { id: 'stored-race' });
  await api.website.user({ id: USER_ID });
  await race.resend({ [USER_ID]: 'organizer', [race.lea]: 'photographer' });
  const photoId = await api.website.photo(race.eventId, USER_ID);
  return { ...race, photoId, app: await api.signIn(USER_ID) };
}
