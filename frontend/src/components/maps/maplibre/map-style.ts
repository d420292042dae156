import type {
  EventTiles,
  LatLng,
  TileLayer,
} from '@event-photo-sales/contract';
import type { GeoJSONSource, Map, StyleSpecification } from 'maplibre-gl';
import { courseColor, mapColors, type Sky } from '@/styles/map-colors';
import {
  COURSE_WIDTH,
  groundOf,
  type MapViewName,
  RUNNER_RADIUS,
} from '@/components/maps/map-scene';

const GROUNDS = ['standard', 'aerial'] as const;
const NOTHING = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] as [] },
} as const;
const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

export const toLngLat = ([lat, lng]: LatLng): [number, number] => [lng, lat];

/** It has no text, so it needs no font server. */
export function buildStyle(
  tiles: EventTiles | null,
  templateOf: (layer: TileLayer) => string,
): StyleSpecification {
  const sources: StyleSpecification['sources'] = {
    courses: NOTHING,
    runners: NOTHING,
  };
  const layers: StyleSpecification['layers'] = [
    { id: 'plain', type: 'background' },
  ];
  const hidden = { visibility: 'none' } as const;
  const tiled = (layer: TileLayer) => ({
    tiles: [templateOf(layer)],
    tileSize: 256,
    maxzoom: tiles?.maxZooms[layer],
  });
  for (const id of GROUNDS) {
    if (tiles?.maxZooms[id] === undefined) continue;
    sources[id] = { type: 'raster', ...tiled(id) };
    layers.push({ id, source: id, type: 'raster', layout: hidden });
  }
  if (tiles?.maxZooms.relief !== undefined) {
    // MapLibre draws terrain and shade best from a source each.
    for (const id of ['relief', 'shade'])
      sources[id] = {
        type: 'raster-dem',
        encoding: tiles.reliefEncoding,
        ...tiled('relief'),
      };
    layers.push({
      id: 'shade',
      source: 'shade',
      type: 'hillshade',
      layout: hidden,
      paint: {
        'hillshade-illumination-anchor': 'map',
        'hillshade-shadow-color': mapColors.hillShadow,
      },
    });
  }
  layers.push(
    {
      id: 'course-edges',
      source: 'courses',
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': mapColors.paper, 'line-width': COURSE_WIDTH + 3 },
    },
    {
      id: 'courses',
      source: 'courses',
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': ['get', 'color'], 'line-width': COURSE_WIDTH },
    },
    // An edge on each dot would turn a pack of runners white.
    {
      id: 'runner-edges',
      source: 'runners',
      type: 'circle',
      paint: {
        'circle-color': mapColors.paper,
        'circle-radius': RUNNER_RADIUS + 1,
      },
    },
    {
      id: 'runners',
      source: 'runners',
      type: 'circle',
      paint: {
        'circle-color': mapColors.runner,
        'circle-radius': RUNNER_RADIUS,
      },
    },
  );
  return { version: 8, sources, layers };
}

export function showView(
  map: Map,
  view: MapViewName,
  tiles: EventTiles | null,
) {
  const ground = groundOf(view, tiles?.maxZooms ?? {});
  const shown = [ground, view === '3d' && 'shade'];
  for (const id of [...GROUNDS, 'shade'])
    if (map.getLayer(id))
      map.setLayoutProperty(
        id,
        'visibility',
        shown.includes(id) ? 'visible' : 'none',
      );
  if (map.getSource('relief'))
    map.setTerrain(view === '3d' ? { source: 'relief' } : null);
}

/** A flat map stays in full daylight, to be read. */
export function showLight(
  map: Map,
  view: MapViewName,
  sky: Sky,
  sunAzimuth: number,
) {
  map.setSky({
    'sky-color': sky.sky,
    'horizon-color': sky.horizon,
    'fog-color': sky.haze,
    'sky-horizon-blend': 0.7,
    'horizon-fog-blend': 0.7,
    'fog-ground-blend': 0.1,
    'atmosphere-blend': 0,
  });
  for (const id of GROUNDS)
    if (map.getLayer(id))
      map.setPaintProperty(
        id,
        'raster-brightness-max',
        view === '3d' ? sky.daylight : 1,
      );
  if (!map.getLayer('shade')) return;
  map.setPaintProperty('shade', 'hillshade-illumination-direction', sunAzimuth);
  map.setPaintProperty(
    'shade',
    'hillshade-highlight-color',
    `${sky.horizon}66`,
  );
}

export const showCourses = (map: Map, lines: LatLng[][]) =>
  map.getSource<GeoJSONSource>('courses')!.setData({
    type: 'FeatureCollection',
    features: lines.map((line, index) => ({
      type: 'Feature',
      properties: { color: courseColor(index) },
      geometry: { type: 'LineString', coordinates: line.map(toLngLat) },
    })),
  });

export const showRunners = (map: Map, runners: LatLng[]) =>
  map.getSource<GeoJSONSource>('runners')!.setData({
    type: 'MultiPoint',
    coordinates: runners.map(toLngLat),
  });
