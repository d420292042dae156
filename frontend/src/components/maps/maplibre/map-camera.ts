import type { LatLng } from '@event-photo-sales/contract';
import { LngLatBounds, type Map } from 'maplibre-gl';
import { FIT_PADDING } from '@/components/maps/map-scene';
import { toLngLat } from './map-style';

/** Together these leave a band of sky above the horizon. */
const TILT_DEGREES = 70;
const FIELD_OF_VIEW_DEGREES = 60;
const MAX_TILT_DEGREES = 80;
/** A tilt enlarges what is near, so the camera steps back by this much zoom. */
const STEP_BACK = 0.6;

const isTilted = (map: Map) => map.getMaxPitch() > 0;

export function tiltCamera(map: Map, tilted: boolean): void {
  if (tilted === isTilted(map)) return;
  map.setMaxPitch(tilted ? MAX_TILT_DEGREES : 0);
  map.setVerticalFieldOfView(FIELD_OF_VIEW_DEGREES);
  map.jumpTo({
    pitch: tilted ? TILT_DEGREES : 0,
    zoom: map.getZoom() + (tilted ? -STEP_BACK : STEP_BACK),
  });
}

export function fitCamera(map: Map, places: LatLng[]): void {
  if (!places.length) return;
  const bounds = new LngLatBounds();
  for (const place of places) bounds.extend(toLngLat(place));
  const tilted = isTilted(map);
  tiltCamera(map, false);
  map.fitBounds(bounds, { padding: FIT_PADDING, maxZoom: 15, animate: false });
  tiltCamera(map, tilted);
}
