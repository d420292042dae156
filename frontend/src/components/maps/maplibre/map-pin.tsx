import { type Map, Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '@/components/maps/map-scene';
import { MarkerDisc } from '@/components/maps/marker-disc';

interface MapPinProps {
  map: Map;
  marker: MapMarker;
  onPress: (id: string) => void;
}

export function MapPin({ map, marker, onPress }: MapPinProps) {
  const [pin] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        opacityWhenCovered: 0.6,
      }),
  );
  const [lat, lng] = marker.position;
  useEffect(() => void pin.setLngLat([lng, lat]), [pin, lat, lng]);
  useEffect(() => {
    pin.addTo(map);
    // By itself a marker settles on the relief only once every tile has come.
    const settle = () => pin.setLngLat(pin.getLngLat());
    const relief = map.on('sourcedata', ({ sourceId }) => {
      if (sourceId === 'relief') void map.once('render', settle);
    });
    return () => {
      relief.unsubscribe();
      pin.remove();
    };
  }, [pin, map]);
  return createPortal(
    <button
      aria-label={marker.accessibilityLabel}
      onClick={() => onPress(marker.id)}
    >
      <MarkerDisc marker={marker} />
    </button>,
    pin.getElement(),
  );
}
