import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions';
import { fakeVerifiers } from './fakeVerifiers';

// The entry of the Functions emulator: the deployed handlers, with fake verifiers.

const app = initializeApp();

export const { linkCloudIdentity, verifyPurchase, deleteAccount } = createFunctions(() => ({
  ...fakeVerifiers,
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNow: Date.now,
  // No account is old enough for `playInstall`. A test purchase can have the status grandfathered.
  proRequiredAt: 0,
}));
