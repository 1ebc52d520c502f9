import { requireAndroidModule, requireIosModule } from '../../../modules/cloud-identity';
import type { PlatformName } from '../core/platform';
import type { CloudIdentity } from './cloudIdentity';
import { createGoogleIdentity, createICloudIdentity } from './platformIdentities';

interface CloudIdentityOptions {
  platform: PlatformName;
  cloudKitApiToken: string;
  googleWebClientId: string;
}

export function createDeviceCloudIdentity(options: CloudIdentityOptions): CloudIdentity {
  return options.platform === 'ios'
    ? createICloudIdentity(requireIosModule(), options.cloudKitApiToken)
    : createGoogleIdentity(requireAndroidModule(), options.googleWebClientId);
}
