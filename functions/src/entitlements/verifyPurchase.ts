import { purchaseProofSchema, type ServerEntitlement } from '../../../src/domain/cloudContract';
import { toTimestamp } from '../../../src/domain/records';
import { requireActiveAccount, requireSession, type HandlerRequest } from '../accounts/session';
import { parseRequest } from '../callableError';
import { getAccounts } from '../documents';
import { hashId } from '../hashId';
import type { ServerDependencies } from '../serverDependencies';
import { bindPurchase } from './bindPurchase';
import {
  createLiveVersion,
  GRANDFATHERED_GRANT,
  NO_GRANT,
  type VerifiedPurchase,
} from './purchase';

/** Checks a store's proof, binds its purchase to the caller and returns the caller's entitlement. */
export async function verifyPurchase(
  dependencies: ServerDependencies,
  request: HandlerRequest,
): Promise<ServerEntitlement> {
  const session = requireSession(request);
  const proof = parseRequest(purchaseProofSchema, request.data);
  // Checked before the store is asked, so that a store outage cannot hide `accountDeleted`.
  const snapshot = await getAccounts(dependencies.firestore).doc(session.uid).get();
  const account = requireActiveAccount(session, snapshot.data());

  const purchase =
    proof.kind === 'playInstall'
      ? evaluatePlayInstall(dependencies, session.uid, account.createdAt)
      : await dependencies.verifyStoreProof(proof);

  const grant = await bindPurchase(dependencies, session, purchase);
  return { ...grant, expiresAt: grant.expiresAt === null ? null : toTimestamp(grant.expiresAt) };
}

function evaluatePlayInstall(
  { proRequiredAt, getNow }: ServerDependencies,
  uid: string,
  accountCreatedAt: number,
): VerifiedPurchase {
  return {
    id: hashId('playInstall', uid),
    replacedId: null,
    grant: accountCreatedAt < proRequiredAt ? GRANDFATHERED_GRANT : NO_GRANT,
    version: createLiveVersion(getNow()),
  };
}
