import type { ExpoConfig } from 'expo/config';

const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.yeartile.dev' : 'app.yeartile';

const config: ExpoConfig = {
  name: isDevelopment ? 'Yeartile Dev' : 'Yeartile',
  slug: 'yeartile',
  version: '1.0.0',
  scheme: 'yeartile',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    supportsTablet: true,
    deploymentTarget: '17.0',
  },
  android: { package: applicationId, versionCode: 1 },
};

export default config;
