import { CallableError } from '../callableError';
import type { AccountDocument } from '../documents';

/** What the handlers read from a callable's request. The SDK has verified `auth`. */
export interface HandlerRequest {
  auth?: { uid: string; token: Record<string, unknown> };
  data: unknown;
}

export interface Session {
  uid: string;
  accountGeneration: string;
}

/** Only a custom token from `linkCloudIdentity` carries the `accountGeneration` claim. */
export function requireSession({ auth }: HandlerRequest): Session {
  const accountGeneration = auth?.token.accountGeneration;
  if (auth === undefined || typeof accountGeneration !== 'string') {
    throw new CallableError('notLinked', 'Sign in with a token from linkCloudIdentity first.');
  }
  return { uid: auth.uid, accountGeneration };
}

export function createAccountDeletedError(): CallableError {
  return new CallableError('accountDeleted', 'The account of this session was deleted.');
}

/** An ID token stays valid for up to an hour after its user is deleted, so check the account too. */
export function requireActiveAccount(
  session: Session,
  account: AccountDocument | undefined,
): AccountDocument {
  if (account?.generation !== session.accountGeneration || account.deletionStartedAt !== null) {
    throw createAccountDeletedError();
  }
  return account;
}
