'use dom';

import type { EventTiles, LatLng } from '@event-photo-sales/contract';
import type { DOMProps } from 'expo/dom';
import { Map, setWorkerUrl } from 'maplibre-gl';
import workerText from 'maplibre-gl/dist/maplibre-gl-worker.mjs';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  type MapScene,
  metresPerPointAt,
  placesOf,
} from '@/components/maps/map-scene';
import { reportError } from '@/services/error-reporter';
import { fitCamera, tiltCamera } from './map-camera';
import { MapPin } from './map-pin';
import {
  buildStyle,
  showCourses,
  showLight,
  showRunners,
  showView,
} from './map-style';
import { onShaderFailure } from './shader-failure';
import { openTileProtocol, type TileSupply } from './tile-protocol';

setWorkerUrl(
  URL.createObjectURL(new Blob([workerText], { type: 'text/javascript' })),
);

// The few rules of MapLibre's style sheet that apply. Imported, it would load with the first screen.
const CSS = `
.maplibregl-map { position: absolute; inset: 0; overflow: hidden; -webkit-tap-highlight-color: transparent }
.maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; touch-action: none }
.maplibregl-canvas { cursor: grab; outline-offset: -2px }
.maplibregl-marker button { display: block; padding: 0; border: 0; background: none; cursor: pointer }
.maplibregl-marker button:active { opacity: 0.6 }`;

/** On a phone every prop arrives as a new copy on each render, so the large ones are text. */
interface MapLibreViewProps
  extends Omit<MapScene, 'lines' | 'runners'>, TileSupply {
  dom: DOMProps;
  label: string;
  plainColor: string;
  linesJson: string;
  runnersJson: string;
  tiles: EventTiles | null;
  sun: { azimuth: number };
  onReady: () => void;
  onFailure: () => void;
}

export default function MapLibreView(props: MapLibreViewProps) {
  const {
    view,
    markers,
    recentres,
    online,
    plainColor,
    linesJson,
    runnersJson,
  } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const latest = useEffectEvent(() => props);
  const lines = useMemo(() => JSON.parse(linesJson) as LatLng[][], [linesJson]);
  const azimuth = Math.floor(props.sun.azimuth);
  const template = props.tiles?.template;

  useEffect(() => {
    const protocol = openTileProtocol(() => latest());
    let made: Map | undefined;
    const fail = () => {
      setMap(undefined);
      latest().onFailure();
    };
    const stopWatching = onShaderFailure(fail);
    try {
      made = new Map({
        container: container.current!,
        style: buildStyle(latest().tiles, protocol.templateOf),
        attributionControl: false,
        maxPitch: 0,
        maxZoom: 19,
        locale: { 'Map.Title': latest().label },
      });

      made.once('style.load', () => {
        setMap(made);
        latest().onReady();
      });
      made.on('webglcontextlost', fail);
      made.on('click', ({ lngLat: { lat, lng }, originalEvent, target }) => {
        // MapLibre's world is 512 points wide at zoom 0.
        if (originalEvent.target === target.getCanvas())
          latest().onPress(
            [lat, lng],
            metresPerPointAt(lat, target.getZoom() + 1),
          );
      });
    } catch (error) {
      // No WebGL.
      reportError(error, 'Starting the map', { expected: true });
      fail();
    }
    return () => {
      stopWatching();
      made?.remove();
      protocol.close();
    };
  }, []);

  useEffect(() => {
    if (map) fitCamera(map, placesOf(lines, latest().markers));
  }, [map, lines, recentres]);

  useEffect(() => {
    if (!map) return;
    showView(map, view, latest().tiles);
    tiltCamera(map, view === '3d');
  }, [map, view]);

  useEffect(() => {
    if (map) showLight(map, view, latest().sky, azimuth);
  }, [map, view, azimuth, props.sky.sky]);

  useEffect(() => {
    map?.setPaintProperty('plain', 'background-color', plainColor);
  }, [map, plainColor]);

  useEffect(() => void (map && showCourses(map, lines)), [map, lines]);

  useEffect(
    () =>
      void (
        map &&
        showRunners(
          map,
          JSON.parse(runnersJson) as Parameters<typeof showRunners>[1],
        )
      ),
    [map, runnersJson],
  );

  // Tiles that failed are asked for again with a new network or template, and on recentring.
  useEffect(() => {
    if (!map || !online) return;
    for (const id of ['standard', 'aerial', 'relief', 'shade'])
      if (map.getSource(id)) map.refreshTiles(id);
  }, [map, online, template, recentres]);

  return (
    <>
      <style>{CSS}</style>
      <div ref={container} />
      {map &&
        markers.map((marker) => (
          <MapPin
            key={marker.id}
            map={map}
            marker={marker}
            onPress={props.onPressMarker}
          />
        ))}
    </>
  );
}
