import { randomUUID } from 'node:crypto';

import { identityTokenSchema, type LinkResponse } from '../../../src/domain/cloudContract';
import { CallableError, parseRequest } from '../callableError';
import { getAccounts, type AccountDocument } from '../documents';
import { hashId } from '../hashId';
import type { ServerDependencies } from '../serverDependencies';
import { finishDeletion, isDeletionInterrupted } from './deleteAccount';
import type { HandlerRequest } from './session';

/** Exchanges an iCloud or Google token for a custom token of the account that belongs to it. */
export async function linkCloudIdentity(
  dependencies: ServerDependencies,
  request: HandlerRequest,
): Promise<LinkResponse> {
  if (request.auth === undefined) {
    throw new CallableError('notLinked', 'Sign in anonymously before calling linkCloudIdentity.');
  }
  const identityToken = parseRequest(identityTokenSchema, request.data);
  const uid = hashId(identityToken.provider, await dependencies.verifyIdentityToken(identityToken));

  let account = await getOrCreateAccount(dependencies, uid);
  if (isDeletionInterrupted(account, dependencies.getNow())) {
    await finishDeletion(dependencies, { uid, accountGeneration: account.generation });
    account = await getOrCreateAccount(dependencies, uid);
  }
  if (account.deletionStartedAt !== null) {
    throw new CallableError('deletionInProgress', 'The account is being deleted. Retry later.');
  }

  const claims = { accountGeneration: account.generation };
  return { uid, customToken: await dependencies.auth.createCustomToken(uid, claims) };
}

function getOrCreateAccount(
  { firestore, getNow }: ServerDependencies,
  uid: string,
): Promise<AccountDocument> {
  const reference = getAccounts(firestore).doc(uid);
  return firestore.runTransaction(async (transaction) => {
    const storedAccount = (await transaction.get(reference)).data();
    if (storedAccount !== undefined) return storedAccount;
    const account = { generation: randomUUID(), createdAt: getNow(), deletionStartedAt: null };
    transaction.create(reference, account);
    return account;
  });
}
