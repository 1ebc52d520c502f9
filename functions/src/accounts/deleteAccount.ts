import { FirebaseAuthError } from 'firebase-admin/auth';

import {
  getAccounts,
  getEntitlementReference,
  getPurchases,
  type AccountDocument,
} from '../documents';
import type { ServerDependencies } from '../serverDependencies';
import {
  createAccountDeletedError,
  requireSession,
  type HandlerRequest,
  type Session,
} from './session';

/** The function's timeout. A deletion that started longer ago is no longer running. */
export const DELETION_TIMEOUT_SECONDS = 300;
const DELETION_TIMEOUT_MILLISECONDS = DELETION_TIMEOUT_SECONDS * 1000;

/** Removes every document of the caller and the auth user. Safe to call again after any failure. */
export async function deleteAccount(
  dependencies: ServerDependencies,
  request: HandlerRequest,
): Promise<void> {
  await finishDeletion(dependencies, requireSession(request));
}

export function isDeletionInterrupted(account: AccountDocument, now: number): boolean {
  return (
    account.deletionStartedAt !== null &&
    now - account.deletionStartedAt > DELETION_TIMEOUT_MILLISECONDS
  );
}

/** Completes the deletions that failed and that no device has retried. */
export async function finishInterruptedDeletions(dependencies: ServerDependencies): Promise<void> {
  const accounts = await getAccounts(dependencies.firestore)
    .where('deletionStartedAt', '<', dependencies.getNow() - DELETION_TIMEOUT_MILLISECONDS)
    .get();
  for (const account of accounts.docs) {
    const accountGeneration = account.data().generation;
    await finishDeletion(dependencies, { uid: account.id, accountGeneration });
  }
}

export async function finishDeletion(
  dependencies: ServerDependencies,
  session: Session,
): Promise<void> {
  const { firestore, auth } = dependencies;
  const accountExists = await revokeAccess(dependencies, session);
  if (!accountExists) return;

  const accountReference = getAccounts(firestore).doc(session.uid);
  for (const collection of await accountReference.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await auth.deleteUser(session.uid).catch((error: unknown) => {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  });
  // Last, because this document is what makes an interrupted deletion resumable.
  await accountReference.delete();
}

/** Stops all further writes to the account. Resolves to false if it is already deleted. */
function revokeAccess(
  { firestore, getNow }: ServerDependencies,
  { uid, accountGeneration }: Session,
): Promise<boolean> {
  const accountReference = getAccounts(firestore).doc(uid);
  return firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountReference)).data();
    if (account === undefined) return false;
    if (account.generation !== accountGeneration) throw createAccountDeletedError();

    const purchases = await transaction.get(getPurchases(firestore).where('uid', '==', uid));
    purchases.forEach((purchase) => transaction.delete(purchase.ref));
    transaction.delete(getEntitlementReference(firestore, uid));
    transaction.update(accountReference, { deletionStartedAt: getNow() });
    return true;
  });
}
