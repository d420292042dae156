import { ok } from './clients';

/** That many km north of 45° N, 6° E, as [lat, lng]. */
export const north = (km) => [45 + km / 111.19508, 6];
export const placeAt = (km) => ({ lat: north(km)[0], lng: 6 });

export const gpxOf = (points, tag = 'trkpt') =>
  points.map(([lat, lon]) => `<${tag} lat="${lat}" lon="${lon}"/>`).join('\n');
export const gpxFile = (points) =>
  `<?xml version="1.0"?><gpx><trk><trkseg>${gpxOf(points)}</trkseg></trk></gpx>`;

export const FIRST_DAY = '2099-06-13';
export const SECOND_DAY = '2099-06-14';

/** Léa and Hugo's two-day race: 10 km out and back from 08:00 in Paris, with her two spots and his one. */
export async function plannedRace({ website }, eventFields = {}) {
  const lea = await website.user();
  const hugo = await website.user({ displayName: 'Hugo Petit' });
  const roles = { [lea]: 'organizer', [hugo]: 'photographer' };
  const event = { startDate: FIRST_DAY, endDate: SECOND_DAY, ...eventFields };
  const eventId = await website.event(roles, event);
  const site = `/website/events/${eventId}`;
  const putCourse = (fields = {}, id = 'main') =>
    website.put(`${site}/courses/${id}`, {
      startTime: `${FIRST_DAY}T08:00:00+02:00`,
      paceMinPerKm: 5,
      fastestPaceMinPerKm: 4,
      slowestPaceMinPerKm: 8,
      ...fields,
    });
  const putSpot = (name, km, fields = {}) =>
    website.put(`${site}/spots/${name.toLowerCase()}`, {
      name,
      ...placeAt(km),
      day: FIRST_DAY,
      assigneeId: lea,
      ...fields,
    });
  await ok(putCourse({ polyline: [north(0), north(10), north(0)] }));
  await ok(putSpot('Bridge', 2, { order: 1 }));
  await ok(putSpot('Summit', 10, { order: 2 }));
  await ok(putSpot('Chapel', 6, { assigneeId: hugo }));
  const plan = () => ok(website.get(`${site}/plan`));
  return {
    lea,
    hugo,
    eventId,
    site,
    putCourse,
    putSpot,
    plan,
    spot: async (name) =>
      (await plan()).spots.find((spot) => spot.name === name),
    /** Sends the event again, with other members or fields. */
    resend: (members = roles, fields = {}) =>
      website.event(members, { ...event, ...fields, id: eventId }),
  };
}
