import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.peron.trains';
const NAVY = '#101C36';
const LOCATION_PURPOSE = {
  en: 'Peron uses your location to show you on the map and to confirm that you are on a train.',
  hr: 'Peron koristi vašu lokaciju kako bi vas prikazao na karti i potvrdio da ste u vlaku.',
};

export default function getConfig(): ExpoConfig {
  return {
    name: 'Peron',
    slug: 'peron',
    scheme: 'peron',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/logo.png',
        monochromeImage: './assets/logo.png',
        backgroundColor: NAVY,
      },
    },
    locales: { hr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.hr } } },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/logo.png', imageWidth: 240, backgroundColor: NAVY },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'hr'] }],
    ],
  };
}
