import { createDevEnvironment, type DevEnvironment } from '../createDevEnvironment';
import { createBrowserFileAccess } from '../files/browserFileAccess';
import { completeReactNativeWeb } from './completeReactNativeWeb';

export function createBrowserEnvironment(): DevEnvironment {
  completeReactNativeWeb();
  return createDevEnvironment({
    adapters: { files: createBrowserFileAccess() },
    hasMemoryCloud: new URLSearchParams(location.search).get('cloud') === 'memory',
  });
}
