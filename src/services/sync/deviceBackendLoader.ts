import type { FirebaseOptions } from 'firebase/app';

import type { LoadCloudBackend } from './cloudBackend';

/** Returns null unless the build names a Firebase project. */
export function createDeviceBackendLoader(options: FirebaseOptions): LoadCloudBackend | null {
  if (!options.apiKey || !options.projectId) return null;
  return async () => (await import('./firebase/deviceBackend')).createDeviceBackend(options);
}
