import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../../domain/cloudContract';
import type { FirebaseClients } from './firebaseBackend';

/** `persistence` keeps the session across restarts. */
export function createFirebaseClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    liteFirestore: getLiteFirestore(app),
    firestore: getFirestore(app),
  };
}
