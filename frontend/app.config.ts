import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Event Photo Sales',
  slug: 'event-photo-sales',
  scheme: 'eventphotosales',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.eventphotosales', supportsTablet: true },
  android: { package: 'app.eventphotosales' },
  web: { output: 'single' },
  plugins: [],
};

export default config;
