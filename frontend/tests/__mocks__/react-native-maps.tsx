import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const camera = {
  center: { latitude: 46.2, longitude: 6.14 },
  zoom: 14,
  pitch: 0,
};

const part = (testID) => (props) => <View testID={testID} {...props} />;
export const Circle = part('google-circle');
export const Marker = part('google-marker');
export const Polyline = part('google-line');

export default function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => ({
    fitToCoordinates() {},
    animateCamera: (change) => Object.assign(camera, change),
    getCamera: async () => camera,
  }));
  useEffect(() => void onMapReady(), []);
  return <View testID="google-map" {...props} />;
}
