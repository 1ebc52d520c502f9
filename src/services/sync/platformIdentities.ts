import { noop } from 'es-toolkit';

import type {
  AndroidCloudIdentityModule,
  IosCloudIdentityModule,
} from '../../../modules/cloud-identity';
import type { CloudIdentity } from './cloudIdentity';

export function createICloudIdentity(
  nativeModule: IosCloudIdentityModule,
  cloudKitApiToken: string,
): CloudIdentity {
  return {
    async getAccount() {
      const status = await nativeModule.getAccountStatus();
      if (status === 'noAccount' || status === 'restricted') return { status: 'signedOut' };
      if (status !== 'available') throw new Error(`The iCloud account status is ${status}`);
      return { status, accountId: await nativeModule.getUserRecordName() };
    },
    requestToken: async () => ({
      provider: 'icloud',
      token: await nativeModule.fetchWebAuthToken(cloudKitApiToken),
    }),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onAccountChange', listener);
      return () => subscription.remove();
    },
  };
}

/** Credential Manager reveals no account without showing UI, and reports no change of account. */
export function createGoogleIdentity(
  nativeModule: AndroidCloudIdentityModule,
  googleWebClientId: string,
): CloudIdentity {
  return {
    getAccount: async () => ({ status: 'available', accountId: null }),
    async requestToken(mode) {
      const token = await (mode === 'automatic'
        ? nativeModule.getAuthorizedIdToken(googleWebClientId)
        : nativeModule.chooseAccountIdToken(googleWebClientId));
      return token === null ? null : { provider: 'google', token };
    },
    subscribe: () => noop,
  };
}
