import { createNativeAdapters } from '../src/bootstrap/createNativeAdapters';
import { registerAndroidWidgets } from '../src/bootstrap/registerAndroidWidgets';
import { registerBackgroundTasks } from '../src/bootstrap/registerBackgroundTasks';
import { createDevEnvironment, type DevEnvironment } from './createDevEnvironment';

/** Real notifications, files and widgets, with a fake store and test logins. */
export function createPhoneEnvironment(): DevEnvironment {
  const environment = createDevEnvironment({
    adapters: createNativeAdapters(),
    hasMemoryCloud: false,
  });
  registerBackgroundTasks(environment.services);
  registerAndroidWidgets(environment);
  return environment;
}
