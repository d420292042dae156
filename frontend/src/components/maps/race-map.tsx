import { type LatLng, sunAt } from '@event-photo-sales/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEventMap } from '@/hooks/maps/map-queries';
import { useArea } from '@/hooks/maps/use-area';
import { useLines } from '@/hooks/maps/use-lines';
import { useT } from '@/i18n/locale';
import { useConnection } from '@/stores/connection.store';
import { skyUnder } from '@/styles/map-colors';
import { space, useColors } from '@/styles/theme';
import { Loading } from '@/components/common/query-state';
import { GoogleMap, googleStatus } from './google-map';
import { LayerSwitch } from './layer-switch';
import { MapButton } from './map-button';
import { MapNote } from './map-note';
import { groundOf, type MapMarker, type MapViewName } from './map-scene';
import { OfflineControl } from './offline-control';
import { TileMap } from './tile-map';

export type { MapMarker };

export interface RaceMapProps {
  eventId: string;
  courses: { id: string; polyline: LatLng[] }[];
  markers: MapMarker[];
  /** One dot each, drawn as a single layer. */
  runners: LatLng[];
  /** The instant whose light colours the 3D sky. */
  lightAt: number;
  /** `metresPerPoint` is the map's scale there, to judge what a thumb meant. */
  onPress: (position: LatLng, metresPerPoint: number) => void;
  onPressMarker: (id: string) => void;
}

/** Fills its parent, with its own layer switch, credits and offline area control. */
export function RaceMap({ eventId, courses, lightAt, ...drawn }: RaceMapProps) {
  const t = useT();
  const colors = useColors();
  const online = useConnection((connection) => connection.online);
  const [view, setView] = useState<MapViewName>('standard');
  const [recentres, setRecentres] = useState(0);
  const lines = useLines(courses);
  const { data, isPending, failureCount } = useEventMap(eventId, lines);
  const tiles = data?.tiles;
  const area = useArea(eventId, lines, tiles);

  const [lat, lng] = lines[0]?.[0] ?? drawn.markers[0]?.position ?? [0, 0];
  const sun = sunAt(lightAt, lat, lng);
  const scene = {
    ...drawn,
    view,
    lines,
    recentres,
    sky: skyUnder(sun.altitude),
  };
  const choosing = isPending && online && !failureCount;
  // A view is Google's or the API's, never both: Google's terms forbid mixing them.
  const ours = tiles && groundOf(view, tiles.maxZooms);
  const google =
    (!ours || (tiles.mostlyOutside && online)) && googleStatus() === 'ready';
  const whyBlank = !data
    ? 'maps.tilesFailed'
    : googleStatus() === 'noKey'
      ? 'maps.noKey'
      : 'maps.noTiles';

  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceVariant }]}>
      {choosing ? (
        <Loading />
      ) : google ? (
        <GoogleMap {...scene} />
      ) : (
        <TileMap
          {...scene}
          eventId={eventId}
          tiles={tiles}
          sun={sun}
          whyBlank={t(whyBlank)}
          onFlatten={() => setView('standard')}
        />
      )}
      <View style={styles.top}>
        <LayerSwitch view={view} onChange={setView} />
        <View style={styles.buttons}>
          <MapButton
            icon="fit-to-screen-outline"
            label={t('maps.recentre')}
            onPress={() => setRecentres(recentres + 1)}
          />
          <OfflineControl eventId={eventId} area={area} tiles={tiles} />
        </View>
      </View>
      {google && data && (
        <MapNote text={t(ours ? 'maps.partlyOffline' : 'maps.onlineOnly')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  top: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: space.xs },
});
