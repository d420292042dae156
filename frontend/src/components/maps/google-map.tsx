import type { LatLng } from '@event-photo-sales/contract';
import Constants from 'expo-constants';
import { LinearGradient } from 'expo-linear-gradient';
import {
  Fragment,
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useT } from '@/i18n/locale';
import { courseColor, mapColors } from '@/styles/map-colors';
import { type Viewport, visibleDots } from '@/utils/maps/visible-dots';
import {
  COURSE_WIDTH,
  FIT_PADDING,
  type MapScene,
  metresPerPointAt,
  placesOf,
  RUNNER_RADIUS,
} from './map-scene';
import { MarkerDisc } from './marker-disc';

const TILT_DEGREES = 60;
const CENTRED = { x: 0.5, y: 0.5 };

const keys = () =>
  Constants.expoConfig?.extra?.hasGoogleMapsKey as
    Record<string, boolean> | undefined;

/** Google's view crashes the app if the build has no key for it. */
export const googleStatus = (): 'ready' | 'noKey' | 'unsupported' =>
  keys()?.[Platform.OS] ? 'ready' : 'noKey';

const toCoordinate = ([latitude, longitude]: LatLng) => ({
  latitude,
  longitude,
});

const Courses = memo(({ lines }: Pick<MapScene, 'lines'>) =>
  lines.map((line, index) => {
    const coordinates = line.map(toCoordinate);
    return (
      <Fragment key={index}>
        <Polyline
          coordinates={coordinates}
          strokeColor={mapColors.paper}
          strokeWidth={COURSE_WIDTH + 3}
        />
        <Polyline
          coordinates={coordinates}
          strokeColor={courseColor(index)}
          strokeWidth={COURSE_WIDTH}
          zIndex={1}
        />
      </Fragment>
    );
  }),
);

/** Google's own map, where the API has none. It has no relief or sky, so 3D is a tilt under a gradient. */
export function GoogleMap(scene: MapScene) {
  const { view, lines, markers, runners, sky, recentres } = scene;
  const t = useT();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [laidOut, setLaidOut] = useState(false);
  const [viewport, setViewport] = useState<Viewport>();
  const tilted = view === '3d';

  const fit = useEffectEvent(() => {
    const places = placesOf(lines, markers).map(toCoordinate);
    if (places.length)
      map.current?.fitToCoordinates(places, {
        edgePadding: FIT_PADDING,
        animated: false,
      });
  });
  useEffect(() => {
    if (ready && laidOut) fit();
  }, [ready, laidOut, lines, recentres]);
  // Fitting flattens the camera.
  useEffect(() => {
    if (ready) map.current?.animateCamera({ pitch: tilted ? TILT_DEGREES : 0 });
  }, [ready, laidOut, lines, recentres, tilted]);

  async function readScale() {
    const { center, zoom = 0 } = await map.current!.getCamera();
    return metresPerPointAt(center.latitude, zoom);
  }

  return (
    <View style={styles.fill} onLayout={() => setLaidOut(true)}>
      <MapView
        ref={map}
        style={styles.fill}
        accessibilityLabel={t('maps.map')}
        provider={PROVIDER_GOOGLE}
        mapType={view === 'standard' ? 'standard' : 'satellite'}
        pitchEnabled={tilted}
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={async (region) =>
          setViewport({
            ...region,
            dotMetres: RUNNER_RADIUS * (await readScale()),
          })
        }
        onPress={async ({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press')
            scene.onPress(
              [coordinate.latitude, coordinate.longitude],
              await readScale(),
            );
        }}
      >
        <Courses lines={lines} />
        {viewport &&
          visibleDots(runners, viewport).map((dot, index) => (
            <Circle
              key={index}
              center={toCoordinate(dot)}
              radius={viewport.dotMetres}
              fillColor={mapColors.runner}
              strokeColor={mapColors.runner}
              zIndex={2}
            />
          ))}
        {markers.map((marker) => (
          <Marker
            // Android redraws a marker's picture only when it is made anew.
            key={[marker.id, marker.label, marker.color].join()}
            coordinate={toCoordinate(marker.position)}
            anchor={CENTRED}
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => scene.onPressMarker(marker.id)}
          >
            <MarkerDisc marker={marker} />
          </Marker>
        ))}
      </MapView>
      {tilted && (
        <LinearGradient
          testID="sky"
          colors={[
            `${sky.sky}E6`,
            `${sky.horizon}B3`,
            `${sky.haze}59`,
            `${sky.haze}00`,
          ]}
          locations={[0, 0.3, 0.55, 1]}
          style={styles.sky}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sky: { ...StyleSheet.absoluteFill, bottom: '50%', pointerEvents: 'none' },
});
