import type { ExpoConfig } from 'expo/config';

const REQUIRED_SETTINGS = [
  'APPLE_TEAM_ID',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_CLOUDKIT_API_TOKEN',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
];

/** Grandfathering compares it with FIRST_PRO_BUILD_NUMBER, so it only ever increases. */
const BUILD_NUMBER = 1;

/** The template and libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Install attribution, from expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Remote push and launcher badge counts, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const variant = process.env.APP_VARIANT ?? 'production';
if (variant !== 'production' && variant !== 'development') {
  throw new Error(`APP_VARIANT is "${variant}"; expected "production" or "development".`);
}
const isProduction = variant === 'production';

const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
if (isProduction && missingSettings.length > 0) {
  throw new Error(
    `A production build needs ${missingSettings.join(', ')}. ` +
      'Copy .env.example to .env and fill it in, or set APP_VARIANT=development.',
  );
}

const applicationId = isProduction ? 'app.yeartile' : 'app.yeartile.dev';

const config: ExpoConfig = {
  name: isProduction ? 'Yeartile' : 'Yeartile Dev',
  slug: 'yeartile',
  version: '1.0.0',
  scheme: 'yeartile',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#15803D',
  icon: './assets/icon.png',
  locales: { es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '17.0',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${applicationId}`],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['UserID', 'OtherUserContent', 'PurchaseHistory'].map(
        (type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        }),
      ),
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#052E16',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-background-task',
    [
      'expo-build-properties',
      // Without scene support, an app built with Xcode 27 crashes at launch.
      { android: { enableMinifyInReleaseBuilds: true }, ios: { enableSceneSupport: true } },
    ],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Yeartile uses Face ID to unlock your habits.' },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#22C55E' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#040908' },
      },
    ],
    'expo-sqlite',
    './plugins/androidOptimization',
    './plugins/widgets',
  ],
};

export default config;
