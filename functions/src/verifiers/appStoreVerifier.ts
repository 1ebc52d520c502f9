import {
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type AppTransaction,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import { MILLISECONDS_PER_DAY } from '../../../src/domain/calendar';
import { findPlan, isGrandfatheredBuild } from '../../../src/domain/entitlement';
import { CallableError } from '../callableError';
import {
  GRANDFATHERED_GRANT,
  NO_GRANT,
  type Grant,
  type VerifiedPurchase,
} from '../entitlements/purchase';
import { hashId } from '../hashId';
import type { StoreProof } from '../serverDependencies';

/** A sandbox purchase is free, so it unlocks sync for a review or a beta test and no longer. */
const SANDBOX_VALIDITY_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

export interface AppStoreSettings {
  /** DER-encoded. */
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  firstProBuildNumber: number;
  /** Asks Apple's OCSP responder whether a signing certificate was revoked. */
  enableOnlineChecks: boolean;
}

type AppStoreProof = Extract<StoreProof, { kind: 'appStoreTransaction' | 'appStoreInstall' }>;

export function createAppStoreVerifier(
  settings: AppStoreSettings,
): (proof: AppStoreProof) => Promise<VerifiedPurchase> {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = settings;
  // App Review and TestFlight send sandbox proofs to the production server. XCODE and
  // LOCAL_TESTING must never be listed: their verifiers skip the signature check.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
  );

  async function verifyProof(verifier: SignedDataVerifier, proof: AppStoreProof) {
    if (proof.kind === 'appStoreInstall') {
      const install = await verifier.verifyAndDecodeAppTransaction(proof.signedAppTransaction);
      return evaluateInstall(install, settings.firstProBuildNumber);
    }
    const transaction = await verifier.verifyAndDecodeTransaction(proof.signedTransaction);
    const renewalInfo =
      proof.signedRenewalInfo === null
        ? null
        : await verifier.verifyAndDecodeRenewalInfo(proof.signedRenewalInfo);
    return evaluateTransaction(transaction, renewalInfo);
  }

  return async (proof) => {
    const failures: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await verifyProof(verifier, proof);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new CallableError('providerUnavailable', "Apple's OCSP responder is unavailable.");
        }
        failures.push(VerificationStatus[error.status]);
      }
    }
    throw new CallableError(
      'invalidProof',
      `The proof is valid neither in production nor in the sandbox (${failures.join(', ')}).`,
    );
  };
}

function requireField<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) throw new CallableError('invalidProof', `The proof has no ${name}.`);
  return value;
}

function evaluateInstall(install: AppTransaction, firstProBuildNumber: number): VerifiedPurchase {
  // The sandbox reports version 1.0 for every install.
  const isGrandfathered =
    install.receiptType === Environment.PRODUCTION &&
    isGrandfatheredBuild(install.originalApplicationVersion ?? '', firstProBuildNumber);
  const installedAt = requireField(install.originalPurchaseDate, 'originalPurchaseDate');
  return {
    // Older versions of iOS report no appTransactionId.
    id: hashId(
      `appStoreInstall:${install.receiptType}`,
      install.appTransactionId ?? `${installedAt}`,
    ),
    replacedId: null,
    grant: isGrandfathered ? GRANDFATHERED_GRANT : NO_GRANT,
    version: { periodStartedAt: installedAt, issuedAt: install.receiptCreationDate ?? installedAt },
  };
}

function evaluateTransaction(
  transaction: JWSTransactionDecodedPayload,
  renewalInfo: JWSRenewalInfoDecodedPayload | null,
): VerifiedPurchase {
  const originalId = requireField(transaction.originalTransactionId, 'originalTransactionId');
  if (renewalInfo !== null && renewalInfo.originalTransactionId !== originalId) {
    throw new CallableError('invalidProof', 'signedRenewalInfo belongs to another subscription.');
  }

  let grant = getTransactionGrant(transaction);
  let issuedAt = requireField(transaction.signedDate, 'signedDate');
  const graceEndsAt = renewalInfo?.gracePeriodExpiresDate ?? 0;
  if (grant.expiresAt !== null && graceEndsAt > grant.expiresAt) {
    grant = { ...grant, expiresAt: graceEndsAt };
    issuedAt = Math.max(issuedAt, renewalInfo?.signedDate ?? 0);
  }
  if (transaction.environment === Environment.SANDBOX) {
    const sandboxEndsAt = issuedAt + SANDBOX_VALIDITY_MILLISECONDS;
    grant = { ...grant, expiresAt: Math.min(grant.expiresAt ?? Infinity, sandboxEndsAt) };
  }

  return {
    id: hashId(`appStore:${transaction.environment}`, originalId),
    replacedId: null,
    grant,
    version: { periodStartedAt: requireField(transaction.purchaseDate, 'purchaseDate'), issuedAt },
  };
}

function getTransactionGrant(transaction: JWSTransactionDecodedPayload): Grant {
  const productId = requireField(transaction.productId, 'productId');
  const plan = findPlan(productId);
  if (plan === null) throw new CallableError('invalidProof', 'productId is not a Pro product.');
  if (transaction.revocationDate !== undefined || transaction.isUpgraded) return NO_GRANT;
  if (plan === 'lifetime') return { status: 'lifetime', productId, expiresAt: null };
  return {
    status: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : 'pro',
    productId,
    expiresAt: requireField(transaction.expiresDate, 'expiresDate'),
  };
}
