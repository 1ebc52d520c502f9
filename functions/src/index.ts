import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './createFunctions';
import { CLOUDKIT_API_TOKEN, settings } from './settings';
import { createVerifiers } from './verifiers/createVerifiers';

const app = initializeApp();
const verifiers = createVerifiers();

export const { linkCloudIdentity, verifyPurchase, deleteAccount, purgeDeletedRecords } =
  createFunctions(
    () => ({
      ...verifiers,
      firestore: getFirestore(app),
      auth: getAuth(app),
      getNow: Date.now,
      proRequiredAt: settings.getProRequiredAt(),
    }),
    [CLOUDKIT_API_TOKEN],
  );
