import {
  type Auth,
  type IdTokenResult,
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import { type Functions, httpsCallable } from 'firebase/functions';

import type {
  IdentityToken,
  LinkResponse,
  PurchaseProof,
  ServerEntitlement,
} from '../../../domain/cloudContract';
import type { CloudBackend, CloudSession } from '../cloudBackend';
import { DELETION_TIMEOUT_MILLISECONDS, hasErrorCode } from '../syncError';
import { convertErrors, toSyncError } from './firebaseErrors';
import { createFirestoreListener } from './firestoreListener';
import { createFirestoreRequests } from './firestoreRequests';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  /** For reads and writes. */
  liteFirestore: LiteFirestore;
  /** For listeners, which Firestore Lite lacks. */
  firestore: Firestore;
}

export function createFirebaseBackend(clients: FirebaseClients): CloudBackend {
  const { auth, functions, liteFirestore, firestore } = clients;
  const linkCloudIdentity = httpsCallable<IdentityToken, LinkResponse>(
    functions,
    'linkCloudIdentity',
  );
  const verifyPurchase = httpsCallable<PurchaseProof, ServerEntitlement>(
    functions,
    'verifyPurchase',
  );
  const deleteAccount = httpsCallable(functions, 'deleteAccount', {
    timeout: DELETION_TIMEOUT_MILLISECONDS,
  });

  /** Returns the ID token, or signs out and returns null if the user no longer exists. */
  async function getValidToken(user: User | null): Promise<IdTokenResult | null> {
    try {
      return (await user?.getIdTokenResult()) ?? null;
    } catch (error) {
      if (!hasErrorCode(toSyncError(error), 'sessionEnded')) throw error;
      await signOut(auth);
      return null;
    }
  }

  function createSession(user: User, token: IdTokenResult): CloudSession {
    const { uid } = user;
    const accountGeneration = String(token.claims.accountGeneration);
    return {
      accountKey: `${uid}/${accountGeneration}`,
      ...createFirestoreRequests(liteFirestore, { uid, accountGeneration }),
      listen: createFirestoreListener(firestore, uid),
      // The SDK exposes no server time, but a new ID token carries the time at which it was issued.
      getServerTime: convertErrors(async () =>
        Date.parse((await user.getIdTokenResult(true)).issuedAtTime),
      ),
      verifyPurchase: convertErrors(async (proof) => (await verifyPurchase(proof)).data),
      deleteAccount: convertErrors(async () => {
        await deleteAccount();
        await signOut(auth);
      }),
    };
  }

  return {
    restoreSession: convertErrors(async () => {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (user === null || user.isAnonymous) return null;
      const token = await getValidToken(user);
      return token === null ? null : createSession(user, token);
    }),
    linkAccount: convertErrors(async (identityToken) => {
      await auth.authStateReady();
      if ((await getValidToken(auth.currentUser)) === null) await signInAnonymously(auth);
      const { customToken } = (await linkCloudIdentity(identityToken)).data;
      // The anonymous user owns no data, so a failure to remove it must not fail the link.
      if (auth.currentUser?.isAnonymous) await Promise.allSettled([auth.currentUser.delete()]);
      const { user } = await signInWithCustomToken(auth, customToken);
      return createSession(user, await user.getIdTokenResult());
    }),
  };
}
