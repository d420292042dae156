import type { EventTiles } from '@event-photo-sales/contract';
import { useMemo, useState } from 'react';
import { useT } from '../../i18n/locale';
import { apiUrl } from '../../services/api-address';
import { readSavedTile } from '../../services/maps/saved-area';
import { useConnection } from '../../stores/connection.store';
import { useColors } from '../../styles/theme';
import { Notice } from '../common/notice';
import type { MapScene } from './map-scene';
import MapLibreView from './maplibre/maplibre-view';

interface TileMapProps extends MapScene {
  eventId: string;
  tiles: EventTiles | null | undefined;
  sun: { altitude: number; azimuth: number };
}

const WEB_VIEW = {
  style: { flex: 1 },
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
} as const;

/** To a metre. */
const useCompactJson = (places: unknown) =>
  useMemo(
    () =>
      JSON.stringify(places, (_, value) =>
        typeof value === 'number' ? Math.round(value * 1e5) / 1e5 : value,
      ),
    [places],
  );

/** The API's tiles, or a plain ground without them: in the page on the web, in a web view on a phone. */
export function TileMap({ eventId, tiles, lines, runners, ...scene }: TileMapProps) {
  const t = useT();
  const colors = useColors();
  const online = useConnection((connection) => connection.online);
  const [failed, setFailed] = useState(false);
  const linesJson = useCompactJson(lines);
  const runnersJson = useCompactJson(runners);
  if (failed) return <Notice icon="map-outline" title={t('maps.cannotDraw')} />;
  return (
    <MapLibreView
      {...scene}
      key={JSON.stringify([eventId, tiles?.sourceId, tiles?.maxZooms])}
      dom={WEB_VIEW}
      label={t('maps.map')}
      plainColor={colors.surfaceVariant}
      linesJson={linesJson}
      runnersJson={runnersJson}
      online={online}
      tiles={tiles ? { ...tiles, template: apiUrl(tiles.template) } : null}
      readSaved={(tile) => readSavedTile(eventId, tiles!.sourceId, tile)}
      onFailure={() => setFailed(true)}
    />
  );
}
