import {
  TILE_LAYERS,
  type TileId,
  type TileLayer,
} from '@event-photo-sales/contract';
import { ChoiceField, IdField, IntegerField } from '../../common/fields';
import { SignedLinkQuery } from '../../photos/dto/photo-queries.dto';
import { MAX_ZOOM } from '../tile-source';

/** What a template's signature vouches for. */
export class TileGrant {
  @IdField() eventId!: string;
  @IdField() userId!: string;
  @IdField() sourceId!: string;
}

export class TileQuery extends SignedLinkQuery implements TileId {
  @ChoiceField(TILE_LAYERS) layer!: TileLayer;
  @IntegerField(0, MAX_ZOOM) z!: number;
  @IntegerField(0, 2 ** MAX_ZOOM) x!: number;
  @IntegerField(0, 2 ** MAX_ZOOM) y!: number;
}
