import type { EntitlementStatus } from '../../../src/domain/entitlement';

/** The access that one purchase gives. */
export interface Grant {
  status: EntitlementStatus;
  productId: string | null;
  /** Epoch milliseconds, including any grace period. Null if the grant does not expire. */
  expiresAt: number | null;
}

export const NO_GRANT: Grant = { status: 'none', productId: null, expiresAt: null };
export const GRANDFATHERED_GRANT: Grant = { ...NO_GRANT, status: 'grandfathered' };

/** Orders the proofs of one purchase, in epoch milliseconds. */
export interface ProofVersion {
  /** The start of the billing period that the proof describes. */
  periodStartedAt: number;
  /** When the store made the statement. */
  issuedAt: number;
}

export interface VerifiedPurchase {
  /** The id in `purchases`. It stays the same across renewals. */
  id: string;
  /** The purchase that this one ended, after a change of plan on Play. */
  replacedId: string | null;
  grant: Grant;
  version: ProofVersion;
}

/** The version of a state that was read live, and so supersedes every earlier one. */
export function createLiveVersion(now: number): ProofVersion {
  return { periodStartedAt: now, issuedAt: now };
}

export function isOlderVersion(version: ProofVersion, other: ProofVersion): boolean {
  return (version.periodStartedAt - other.periodStartedAt || version.issuedAt - other.issuedAt) < 0;
}

/** Returns the active grant that lasts longest. Lifetime precedes grandfathered. */
export function selectBestGrant(grants: Grant[], now: number): Grant {
  const getEnd = (grant: Grant) => grant.expiresAt ?? Number.MAX_SAFE_INTEGER;
  const getRank = (grant: Grant) => (grant.status === 'lifetime' ? 1 : 0);
  const [bestGrant = NO_GRANT] = grants
    .filter((grant) => grant.status !== 'none' && getEnd(grant) > now)
    .sort((first, second) => getEnd(second) - getEnd(first) || getRank(second) - getRank(first));
  return bestGrant;
}
