import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.peron.trains';
const NAVY = '#101C36';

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
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/logo.png', imageWidth: 240, backgroundColor: NAVY },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'hr'] }],
    ],
  };
}
