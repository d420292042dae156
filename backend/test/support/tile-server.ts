import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ok } from './clients';
import { drawAerial, drawHeights, drawMap } from './drawn-land';

const HALF_EQUATOR = Math.PI * 6_378_137;

function boxOf(query) {
  const side = (2 * HALF_EQUATOR) / 2 ** Number(query.get('TILEMATRIX'));
  const west = Number(query.get('TILECOL')) * side - HALF_EQUATOR;
  const north = HALF_EQUATOR - Number(query.get('TILEROW')) * side;
  return [west, north - side, west + side, north];
}

/** Answers the three requests that IGN documents, and no other. */
function draw({ pathname, searchParams: query }) {
  const asked = ['LAYER', 'LAYERS', 'FORMAT', 'CRS', 'TILEMATRIXSET'].flatMap(
    (name) => query.getAll(name),
  );
  switch ([pathname, ...asked].join(' ')) {
    case '/wmts GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2 image/png PM_0_19':
      return drawMap(boxOf(query));
    case '/wmts ORTHOIMAGERY.ORTHOPHOTOS image/jpeg PM_0_19':
      return drawAerial(boxOf(query));
    case '/wms-r/wms ELEVATION.ELEVATIONGRIDCOVERAGE.HIGHRES image/x-bil;bits=32 EPSG:3857':
      return drawHeights(query.get('BBOX').split(',').map(Number));
  }
}

/** A stand-in for IGN. Setting `answer` replaces its replies. */
export async function startTileServer() {
  const server = createServer(async (request, response) => {
    tiles.asked.push(request.url);
    if (tiles.answer) return tiles.answer(response);
    const tile = await draw(new URL(request.url, url));
    response.writeHead(tile ? 200 : 400).end(tile);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const tiles = {
    url,
    /** The settings that have an API use it. */
    env: { IGN_TILES: 'true', IGN_URL: url },
    asked: [],
    answer: undefined,
    stop: () => void server.close().closeAllConnections(),
  };
  return tiles;
}

export const ANNECY = [45.86, 6.17];
export const GENEVA = [46.2, 6.14];
/** A loop of 0.2° around it is mostly in Germany, and partly in France. */
export const OFFENBURG = [48.47, 7.9];

/** Gives the event a loop around that place. */
export const addLoop = (website, eventId, [lat, lng], degrees = 0.002) =>
  ok(
    website.put(`/website/events/${eventId}/courses/loop-${eventId}`, {
      startTime: new Date().toISOString(),
      paceMinPerKm: 6,
      polyline: Array.from({ length: 121 }, (_, step) => {
        const angle = (step * Math.PI) / 60;
        const reach = degrees * (1 + 0.2 * Math.sin(5 * angle));
        return [lat + reach * Math.sin(angle), lng + reach * Math.cos(angle)];
      }),
    }),
  );
