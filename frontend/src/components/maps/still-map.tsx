import { flatView, type TileId } from '@event-photo-sales/contract';
import { useMemo, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  type LayoutRectangle,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useT } from '@/i18n/locale';
import { courseColor, mapColors } from '@/styles/map-colors';
import { TOUCH_TARGET } from '@/styles/theme';
import {
  COURSE_WIDTH,
  FIT_PADDING,
  type MapScene,
  metresPerPointAt,
  placesOf,
  RUNNER_RADIUS,
} from './map-scene';
import { MarkerDisc } from './marker-disc';
import { StillTile, type TileOrigin } from './still-tile';

interface StillMapProps extends MapScene, TileOrigin {
  ground?: { layer: TileId['layer']; maxZoom: number };
}

const Stroke = (props: { d: string; stroke: string; strokeWidth: number }) => (
  <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />
);

/** The whole course from above, with neither WebGL nor a web view. It does not pan or zoom. */
export function StillMap(props: StillMapProps) {
  const { lines, markers, runners, ground, template, readSaved } = props;
  const t = useT();
  const area = useRef<View>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  // With a course, a marker that moves leaves the view alone.
  const framed = lines.length ? undefined : markers;
  const view = useMemo(() => {
    const places = placesOf(lines, framed ?? []);
    if (frame && places.length)
      return flatView(places, { ...frame, padding: FIT_PADDING });
  }, [frame, lines, framed]);
  const courses = useMemo(
    () =>
      view &&
      lines.map(
        (line) => `M${line.map((place) => view.pointOf(place)).join('L')}`,
      ),
    [view, lines],
  );

  function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    area.current!.measure((_x, _y, _width, _height, left, top) => {
      const place = view!.placeAt(pageX - left, pageY - top);
      props.onPress(place, metresPerPointAt(place[0], view!.zoom));
    });
  }

  return (
    <View
      ref={area}
      testID="still-map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {view && (
        <Pressable
          role="img"
          aria-label={t('maps.map')}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={press}
        >
          {ground &&
            view
              .tiles(ground.maxZoom)
              .map((tile) => (
                <StillTile
                  key={[ground.layer, tile.z, tile.x, tile.y].join()}
                  layer={ground.layer}
                  {...{ ...tile, template, readSaved }}
                />
              ))}
          <Svg width="100%" height="100%" style={styles.placed}>
            {courses!.map((d, index) => (
              <G key={index}>
                <Stroke
                  d={d}
                  stroke={mapColors.paper}
                  strokeWidth={COURSE_WIDTH + 3}
                />
                <Stroke
                  d={d}
                  stroke={courseColor(index)}
                  strokeWidth={COURSE_WIDTH}
                />
              </G>
            ))}
            <Stroke
              d={runners
                .map((dot) => `M${view.pointOf(dot).join()}h0.1`)
                .join('')}
              stroke={mapColors.runner}
              strokeWidth={2 * RUNNER_RADIUS}
            />
          </Svg>
        </Pressable>
      )}
      {view &&
        markers.map((marker) => {
          const [left, top] = view.pointOf(marker.position);
          return (
            <Pressable
              key={marker.id}
              role="button"
              aria-label={marker.accessibilityLabel}
              style={({ pressed }) => [
                styles.placed,
                styles.centred,
                { left, top, opacity: pressed ? 0.6 : 1 },
              ]}
              onPress={() => props.onPressMarker(marker.id)}
            >
              <MarkerDisc marker={marker} />
            </Pressable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  centred: { marginLeft: -TOUCH_TARGET / 2, marginTop: -TOUCH_TARGET / 2 },
});
