import { Timestamp } from 'firebase-admin/firestore';

import { requireActiveAccount, type Session } from '../accounts/session';
import { getAccounts, getEntitlementReference, getPurchases } from '../documents';
import type { ServerDependencies } from '../serverDependencies';
import { isOlderVersion, selectBestGrant, type Grant, type VerifiedPurchase } from './purchase';

/**
 * Binds `purchase` to the session's uid in one transaction, and returns that uid's entitlement.
 * An entitlement is the best grant among the uid's purchases, so it is recomputed both for the
 * caller and for any uid that loses the purchase.
 */
export function bindPurchase(
  { firestore, getNow }: ServerDependencies,
  session: Session,
  purchase: VerifiedPurchase,
): Promise<Grant> {
  const { uid, accountGeneration } = session;
  const purchases = getPurchases(firestore);
  const changedIds = [purchase.id, purchase.replacedId].filter((id) => id !== null);

  return firestore.runTransaction(async (transaction) => {
    async function readPurchase(id: string | null) {
      return id === null ? undefined : (await transaction.get(purchases.doc(id))).data();
    }

    async function readUnchangedGrants(ownerUid: string) {
      const { docs } = await transaction.get(purchases.where('uid', '==', ownerUid));
      return docs.filter(({ id }) => !changedIds.includes(id)).map((owned) => owned.data().grant);
    }

    requireActiveAccount(session, (await transaction.get(getAccounts(firestore).doc(uid))).data());
    const stored = await readPurchase(purchase.id);
    const replaced = await readPurchase(purchase.replacedId);
    // An old proof must undo neither a renewal nor a refund.
    const { grant, version } =
      stored !== undefined && isOlderVersion(purchase.version, stored.version) ? stored : purchase;
    const bestGrant = selectBestGrant([grant, ...(await readUnchangedGrants(uid))], getNow());

    const previousOwnerGrants = new Map<string, Grant>();
    for (const ownerUid of [stored?.uid, replaced?.uid]) {
      if (ownerUid === undefined || ownerUid === uid) continue;
      const remainingGrants = await readUnchangedGrants(ownerUid);
      previousOwnerGrants.set(ownerUid, selectBestGrant(remainingGrants, getNow()));
    }

    if (purchase.replacedId !== null) transaction.delete(purchases.doc(purchase.replacedId));
    transaction.set(purchases.doc(purchase.id), { uid, grant, version });
    transaction.set(getEntitlementReference(firestore, uid), {
      ...toEntitlementFields(bestGrant),
      accountGeneration,
    });
    for (const [ownerUid, ownerGrant] of previousOwnerGrants) {
      const reference = getEntitlementReference(firestore, ownerUid);
      transaction.set(reference, toEntitlementFields(ownerGrant), { merge: true });
    }
    return bestGrant;
  });
}

function toEntitlementFields({ status, productId, expiresAt }: Grant) {
  return {
    status,
    productId,
    expiresAt: expiresAt === null ? null : Timestamp.fromMillis(expiresAt),
  };
}
