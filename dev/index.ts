import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserEnvironment } from './browser/createBrowserEnvironment';
import type { DevEnvironment } from './createDevEnvironment';
import type * as PhoneModule from './createPhoneEnvironment';
import { createDevRoot } from './menu/DevRoot';

declare global {
  var yeartileDev: DevEnvironment;
}

function createEnvironment(): DevEnvironment {
  if (Platform.OS === 'web') return createBrowserEnvironment();
  // Native modules throw when a browser imports them, and headless tasks cannot wait for import().
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('./createPhoneEnvironment') as typeof PhoneModule).createPhoneEnvironment();
}

globalThis.yeartileDev = createEnvironment();
registerRootComponent(createDevRoot(globalThis.yeartileDev));
