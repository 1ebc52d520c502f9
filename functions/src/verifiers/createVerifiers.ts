import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { memoize } from 'es-toolkit';
import { OAuth2Client } from 'google-auth-library';

import { FIRST_PRO_BUILD_NUMBER } from '../../../src/domain/entitlement';
import type { Verifiers } from '../serverDependencies';
import { settings } from '../settings';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createCloudKitVerifier } from './cloudKitVerifier';
import { createGoogleVerifier } from './googleVerifier';
import { createPlayVerifier } from './playVerifier';

const REQUEST_TIMEOUT_MILLISECONDS = 8000;
const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/**
 * Returns the verifiers that ask Apple and Google. Each is created on first use and then kept with
 * its certificate cache, so a wrong setting of one provider does not affect the others.
 */
export function createVerifiers(): Verifiers {
  const getAppStoreVerifier = memoize(() =>
    createAppStoreVerifier({
      rootCertificates: settings.getAppleRootCertificates(),
      bundleId: settings.getAppleBundleId(),
      appAppleId: settings.getAppleAppId(),
      firstProBuildNumber: FIRST_PRO_BUILD_NUMBER,
      enableOnlineChecks: true,
    }),
  );
  const getPlayVerifier = memoize(() =>
    createPlayVerifier({
      packageName: settings.getAndroidPackageName(),
      publisher: androidpublisher({
        version: 'v3',
        auth: new auth.GoogleAuth({ scopes: [PLAY_SCOPE] }),
        timeout: REQUEST_TIMEOUT_MILLISECONDS,
      }),
      getNow: Date.now,
    }),
  );
  const getCloudKitVerifier = memoize(() =>
    createCloudKitVerifier({
      origin: 'https://api.apple-cloudkit.com',
      containerId: settings.getCloudKitContainerId(),
      environment: settings.getCloudKitEnvironment(),
      apiToken: settings.getCloudKitApiToken(),
      timeoutMilliseconds: REQUEST_TIMEOUT_MILLISECONDS,
    }),
  );
  const getGoogleVerifier = memoize(() =>
    createGoogleVerifier({
      webClientId: settings.getGoogleWebClientId(),
      client: new OAuth2Client({ transporterOptions: { timeout: REQUEST_TIMEOUT_MILLISECONDS } }),
    }),
  );

  return {
    async verifyIdentityToken({ provider, token }) {
      const verifyToken = provider === 'icloud' ? getCloudKitVerifier() : getGoogleVerifier();
      return verifyToken(token);
    },
    async verifyStoreProof(proof) {
      return proof.kind === 'playPurchase'
        ? getPlayVerifier()(proof)
        : getAppStoreVerifier()(proof);
    },
  };
}
