import {
  type EventMap,
  isTileNear,
  TILE_LAYERS,
  type TileId,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import type { Membership } from '../access/access.decorator';
import { LinkSigner } from '../access/link-signer';
import { ApiError, notFound } from '../common/api-error';
import type { TileGrant } from './dto/tile-request.dto';
import { MapsRepository } from './maps.repository';
import { TileCache } from './tile-cache';
import { TileSources } from './tile-sources';
import { TileUpstream } from './tile-upstream';

export const grantPath = ({ eventId, userId, sourceId }: TileGrant) =>
  `/tiles/${eventId}/${userId}/${sourceId}` as const;

@Injectable()
export class MapsService {
  constructor(
    private readonly maps: MapsRepository,
    private readonly sources: TileSources,
    private readonly cache: TileCache,
    private readonly upstream: TileUpstream,
    private readonly signer: LinkSigner,
  ) {}

  async mapOf({ eventId, userId }: Membership): Promise<EventMap> {
    const samples = await this.maps.placesAlongCourses(eventId);
    const best = this.sources.covering(samples.map(({ place }) => place));
    if (!best) return { tiles: null };
    const { source, share } = best;
    const link = this.signer.sign(
      grantPath({ eventId, userId, sourceId: source.id }),
    );
    return {
      tiles: {
        sourceId: source.id,
        credit: source.credit,
        partial: share < 1,
        mostlyOutside: share < 0.5,
        maxZooms: Object.fromEntries(
          TILE_LAYERS.map((layer) => [layer, source[layer]?.maxZoom]),
        ),
        reliefEncoding:
          source.relief?.encoding === 'mapbox' ? 'mapbox' : 'terrarium',
        template: `${link}&layer={layer}&z={z}&x={x}&y={y}`,
      },
    };
  }

  /** An empty buffer means that the source has no such tile. */
  async tile(
    { eventId, userId, sourceId }: TileGrant,
    tile: TileId,
  ): Promise<Buffer> {
    const { z, x, y } = tile;
    const source = this.sources.named(sourceId);
    const layer = source?.[tile.layer];
    if (!source || !layer) throw notFound('layer');
    if (z > layer.maxZoom)
      throw new ApiError('invalid', `z must be at most ${layer.maxZoom}`);
    if (Math.max(x, y) >= 2 ** z)
      throw new ApiError(
        'invalid',
        `x and y must be under ${2 ** z} at this zoom`,
      );
    const areas = await this.maps.courseBounds(eventId, userId);
    if (!areas.some((area) => isTileNear(tile, area)))
      throw notFound('tile near your courses');
    return this.cache.get(`${layer.url} ${z} ${x} ${y}`, () =>
      this.upstream.fetch(source, tile),
    );
  }
}
