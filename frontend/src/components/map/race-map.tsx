type Point = [lat: number, lng: number];

export interface MapMarker {
  id: string;
  /** A spot is a white disc with a ring and a number; `point` marks a tapped place. */
  kind: 'spot' | 'teammate' | 'point';
  position: Point;
  label: string;
  color: string;
  accessibilityLabel: string;
}

export interface RaceMapProps {
  eventId: string;
  courses: { id: string; polyline: Point[] }[];
  markers: MapMarker[];
  /** One dot each, drawn as a single layer. */
  runners: Point[];
  /** The instant whose light colours the 3D sky. */
  lightAt: number;
  /** `metresPerPoint` is the map's scale there, to judge what a thumb meant. */
  onPress: (position: Point, metresPerPoint: number) => void;
  onPressMarker: (id: string) => void;
}

/** Fills its parent, with its own layer switch, credits and offline area control. */
export function RaceMap(_props: RaceMapProps) {
  return null;
}
