import {
  BooleanField,
  IntegerField,
  TextField,
  UrlField,
} from '../common/fields';

export class MapSettings {
  /** False keeps the API from ever calling IGN. */
  @BooleanField() IGN_TILES: boolean = true;
  @UrlField() IGN_URL: string = 'https://data.geopf.fr';
  /** A JSON file of sources for other countries. */
  @TextField(4096, { optional: true }) TILE_SOURCES_FILE?: string;
  @IntegerField(1, 1_000_000) TILE_CACHE_MB: number = 1000;
  @IntegerField(1, 15) TILE_TIMEOUT_SECONDS: number = 10;
}
