import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.peron.trains';
const MAX_STORAGE_MB = 100;
const NAVY = '#101C36';
const LOCATION_PURPOSE = {
  en: 'Peron uses your location to show you on the map and to confirm that you are on a train.',
  hr: 'Peron koristi vašu lokaciju kako bi vas prikazao na karti i potvrdio da ste u vlaku.',
};
/** Google's SDK crashes without a key. With an invalid one, it only loads no tiles. */
const MISSING_MAPS_API_KEY = 'missing';

/** Expo's template and libraries declare these, and the app uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
];

/** Expo CLI sets NODE_ENV to production whenever it bundles for a release. */
function validateReleaseEnvironment(): void {
  // eslint-disable-next-line expo/no-env-var-destructuring -- Node runs this file; Metro never inlines it.
  const { NODE_ENV, EXPO_PUBLIC_API_URL: apiUrl = '' } = process.env;
  const isHttpsUrl = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `A release build requires an https:// URL in EXPO_PUBLIC_API_URL, got "${apiUrl}"`,
    );
  }
}

/** expo-notifications adds the push entitlement, but every notification of the app is local. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** A week of timetables for 50 busy routes exceeds AsyncStorage's default of 6 MB on Android. */
function withLargerStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = mod.modResults.filter(
      (item) => item.type !== 'property' || item.key !== key,
    );
    mod.modResults = [...otherItems, { type: 'property', key, value: String(MAX_STORAGE_MB) }];
    return mod;
  });
}

export default function getConfig(): ExpoConfig {
  validateReleaseEnvironment();
  const config: ExpoConfig = {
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
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY || MISSING_MAPS_API_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY || MISSING_MAPS_API_KEY,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/logo.png', color: NAVY }],
      ['expo-localization', { supportedLocales: ['en', 'hr'] }],
    ],
  };
  return withLargerStorage(withoutPushEntitlement(config));
}
