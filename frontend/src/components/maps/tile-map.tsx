import type {
  EventTiles,
  TileId,
  TileLayer,
} from '@event-photo-sales/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapAttempt } from '@/hooks/maps/use-map-attempt';
import { useT } from '@/i18n/locale';
import { apiUrl } from '@/services/api-address';
import { readSavedTile } from '@/services/maps/saved-area';
import { useConnection } from '@/stores/connection.store';
import { useColors } from '@/styles/theme';
import { Notice } from '@/components/common/notice';
import { MapNote } from './map-note';
import { FIT_PADDING, groundOf, type MapScene } from './map-scene';
import MapLibreView from './maplibre/maplibre-view';
import { StillMap } from './still-map';

interface TileMapProps extends MapScene {
  eventId: string;
  tiles: EventTiles | null | undefined;
  sun: { azimuth: number };
  /** To show when the view has no ground of the API's. */
  whyBlank: string;
  /** Leaves the 3D view. */
  onFlatten: () => void;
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
      JSON.stringify(places, (_, value: unknown) =>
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
  onFlatten,
  ...scene
}: TileMapProps) {
  const t = useT();
  const colors = useColors();
  const online = useConnection((connection) => connection.online);
  const { number, failed, onReady, onFailure } = useMapAttempt(scene.view);
  const [blanks, setBlanks] = useState<Partial<Record<TileLayer, boolean>>>({});
  const linesJson = useCompactJson(lines);
  const runnersJson = useCompactJson(runners);
  const ground = tiles && groundOf(scene.view, tiles.maxZooms);
  const supply = tiles ? { ...tiles, template: apiUrl(tiles.template) } : null;
  const readSaved = (tile: TileId) =>
    readSavedTile(eventId, tiles!.sourceId, tile);

  if (failed && scene.view === '3d')
    return (
      <View role="alert" style={styles.failure}>
        <Notice
          icon="map-outline"
          title={t('maps.no3d')}
          action={{ label: t('maps.showFlat'), onPress: onFlatten }}
        />
      </View>
    );
  if (failed)
    return (
      <>
        <StillMap
          {...{ ...scene, lines, runners, readSaved }}
          template={supply?.template}
          ground={
            ground
              ? { layer: ground, maxZoom: tiles.maxZooms[ground]! }
              : undefined
          }
        />
        <MapNote
          text={`${t('maps.still')} ${ground ? tiles.credit : whyBlank}`}
        />
      </>
    );

  const note = !ground
    ? whyBlank
    : blanks[ground]
      ? t('maps.tilesFailed')
      : tiles.credit;
  return (
    <>
      <MapLibreView
        {...scene}
        key={JSON.stringify([
          number,
          eventId,
          tiles?.sourceId,
          tiles?.maxZooms,
        ])}
        dom={{
          ...WEB_VIEW,
          onContentProcessDidTerminate: onFailure,
          onRenderProcessGone: onFailure,
        }}
        label={t('maps.map')}
        plainColor={colors.surfaceVariant}
        linesJson={linesJson}
        runnersJson={runnersJson}
        online={online}
        tiles={supply}
        readSaved={readSaved}
        onBlank={(layer, blank) =>
          setBlanks((known) => ({ ...known, [layer]: blank }))
        }
        onReady={onReady}
        onFailure={onFailure}
      />
      <MapNote text={note} />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: FIT_PADDING.top },
});
