import { registerRootComponent } from 'expo';

import { requireNativeStore } from './modules/store-billing';
import { createApp } from './src/bootstrap/createApp';
import { createDeviceDependencies } from './src/bootstrap/createDeviceDependencies';
import { createNativeAdapters } from './src/bootstrap/createNativeAdapters';
import { createServices } from './src/bootstrap/createServices';
import { registerAndroidWidgets } from './src/bootstrap/registerAndroidWidgets';
import { registerBackgroundTasks } from './src/bootstrap/registerBackgroundTasks';
import { createStoreBilling } from './src/services/billing/storeBilling';
import { createDeviceNetwork } from './src/services/core/devicePlatform';
import { createDeviceBackendLoader } from './src/services/sync/deviceBackendLoader';
import { createDeviceCloudIdentity } from './src/services/sync/deviceCloudIdentity';

const device = { ...createDeviceDependencies(), network: createDeviceNetwork() };

// app.config.ts stops a production build that lacks any of these settings.
const services = createServices({
  ...device,
  ...createNativeAdapters(),
  billing: createStoreBilling({ ...device, nativeStore: requireNativeStore() }),
  cloudIdentity: createDeviceCloudIdentity({
    platform: device.platform,
    cloudKitApiToken: process.env.EXPO_PUBLIC_CLOUDKIT_API_TOKEN ?? '',
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
  }),
  loadCloudBackend: createDeviceBackendLoader({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  }),
});

const app = createApp(services);

registerBackgroundTasks(services);
registerAndroidWidgets(app);
registerRootComponent(app.Root);
