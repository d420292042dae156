import type { ExpoConfig } from 'expo/config';
import {
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

const {
  APP_ID = 'app.eventphotosales',
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
} = process.env;

const REASONS = {
  en: {
    NSPhotoLibraryUsageDescription:
      'Choose the race photos to send to the gallery.',
    NSPhotoLibraryAddUsageDescription:
      'Save the picture of your season when you share it to Photos.',
    NSLocationWhenInUseUsageDescription:
      'Show your position to your team on the race map, while you share it.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Keep sharing your position with your team while the phone is locked, until you stop or the race ends.',
    // The App Store demands it, because expo-location links Core Motion.
    NSMotionUsageDescription:
      'The component that shares your position with your team can read motion data. This app never asks it to.',
  },
  fr: {
    NSPhotoLibraryUsageDescription:
      'Choisissez les photos de course à envoyer dans la galerie.',
    NSPhotoLibraryAddUsageDescription:
      'Enregistrez l’image de votre saison quand vous la partagez vers Photos.',
    NSLocationWhenInUseUsageDescription:
      'Montrez votre position à votre équipe sur la carte de la course, tant que vous la partagez.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Continuez à partager votre position avec votre équipe, téléphone verrouillé, jusqu’à ce que vous arrêtiez ou que la course se termine.',
    NSMotionUsageDescription:
      'Le composant qui partage votre position avec votre équipe peut lire les données de mouvement. Cette app ne le lui demande jamais.',
  },
};

const config: ExpoConfig = {
  name: 'Event Photo Sales',
  slug: 'event-photo-sales',
  scheme: 'eventphotosales',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, fr: { ios: REASONS.fr } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: REASONS.en,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Earnings and saved maps stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    // Background tasks are jobs that outlast a reboot.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    // Asked for by libraries. The system's picker and the window's own brightness need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: {
    hasGoogleMapsKey: {
      android: !!GOOGLE_MAPS_ANDROID_KEY,
      ios: !!GOOGLE_MAPS_IOS_KEY,
    },
  },
  plugins: [
    '@react-native-vector-icons/material-design-icons',
    './plugins/with-patched-picker',
    './plugins/without-icloud-backup',
    'expo-background-task',
    // Built for iOS 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      { cameraPermission: false, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: '#0B66CC' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: '#F6F8FA',
        dark: { backgroundColor: '#0F1317' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};

// Android's AsyncStorage refuses writes past 6 MB in all, which stored replies and a day's upload queue can reach.
const withRoom = withGradleProperties(config, (mod) => {
  const key = 'AsyncStorage_db_size_in_MB';
  mod.modResults = [
    ...mod.modResults.filter((item) => !('key' in item && item.key === key)),
    { type: 'property', key, value: '200' },
  ];
  return mod;
});

// Plugins always add remote push and the old background fetch, which the app does not use.
const withoutPush = withEntitlementsPlist(withRoom, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});

export default withInfoPlist(withoutPush, (mod) => {
  const modes = mod.modResults.UIBackgroundModes as string[];
  mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
  return mod;
});
