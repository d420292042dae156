import type { EventTiles, TileLayer } from '@event-photo-sales/contract';
import { useMemo, useState } from 'react';
import { useT } from '../../i18n/locale';
import { apiUrl } from '../../services/api-address';
import { readSavedTile } from '../../services/maps/saved-area';
import { useConnection } from '../../stores/connection.store';
import { useColors } from '../../styles/theme';
import { Notice } from '../common/notice';
import { MapNote } from './map-note';
import { groundOf, type MapScene } from './map-scene';
import MapLibreView from './maplibre/maplibre-view';

interface TileMapProps extends MapScene {
  eventId: string;
  tiles: EventTiles | null | undefined;
  sun: { azimuth: number };
  /** To show when the view has no ground of the API's. */
  whyBlank: string;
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
export function TileMap({
  eventId,
  tiles,
  lines,
  runners,
  whyBlank,
  ...scene
}: TileMapProps) {
  const t = useT();
  const colors = useColors();
  const online = useConnection((connection) => connection.online);
  const [failed, setFailed] = useState(false);
  const [blanks, setBlanks] = useState<Partial<Record<TileLayer, boolean>>>({});
  const linesJson = useCompactJson(lines);
  const runnersJson = useCompactJson(runners);
  if (failed) return <Notice icon="map-outline" title={t('maps.cannotDraw')} />;
  const ground = tiles && groundOf(scene.view, tiles.maxZooms);
  const note = !ground
    ? whyBlank
    : blanks[ground]
      ? t('maps.tilesFailed')
      : tiles.credit;
  return (
    <>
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
        onBlank={(layer, blank) =>
          setBlanks((known) => ({ ...known, [layer]: blank }))
        }
        onFailure={() => setFailed(true)}
      />
      <MapNote text={note} />
    </>
  );
}
