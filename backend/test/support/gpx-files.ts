import { gpxOf, north } from './race-plan';

/** That many km north, then east, of the start. */
export const at = (northKm, eastKm = 0) => [
  north(northKm)[0],
  6 + eastKm / 78.6268,
];
/** Due north and south, by km. */
export const road = (...kms) => kms.map((km) => at(km));

export const track = (name, ...segments) =>
  `<trk><name>${name}</name>${segments
    .map(
      (points) =>
        `<trkseg>${typeof points === 'string' ? points : gpxOf(points)}</trkseg>`,
    )
    .join('')}</trk>`;
export const route = (name, points) =>
  `<rte><name>${name}</name>${gpxOf(points, 'rtept')}</rte>`;
export const gpx = (...lines) =>
  `<?xml version="1.0"?>\n<gpx>${lines.join('\n')}</gpx>`;

/** Points as a watch records them, an hour apart. */
export const recorded = (firstHour, points) =>
  points
    .map(
      ([lat, lon], index) =>
        `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(Date.UTC(2026, 5, 1, firstHour + index)).toISOString()}</time></trkpt>`,
    )
    .join('');
