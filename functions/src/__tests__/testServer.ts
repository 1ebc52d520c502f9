import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { decodeJwt } from 'jose';

import {
  EMULATOR_HOST,
  getEmulatorPorts,
  getTestBasePort,
} from '../../../dev/cloud/emulatorAddresses';
import { fakeVerifiers } from '../../../dev/functions/fakeVerifiers';
import { createTestIdentityToken } from '../../../dev/functions/testTokens';
import { linkCloudIdentity } from '../accounts/linkCloudIdentity';
import type { ServerDependencies } from '../serverDependencies';

export const DAY = 86_400_000;
export const NOW = Date.parse('2027-01-14T12:00:00Z');
export const ANONYMOUS_AUTH = { uid: 'anonymous', token: {} };

/** Connects the handlers to the emulators, in a project that only the calling test file uses. */
export function setUpTestServer() {
  const ports = getEmulatorPorts(getTestBasePort());
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const dependencies: ServerDependencies = {
    ...fakeVerifiers,
    firestore,
    auth: getAuth(app),
    getNow: () => NOW,
    proRequiredAt: 0,
  };

  afterEach(() => jest.restoreAllMocks());
  afterAll(() => deleteApp(app));

  /** Returns `request.auth` of a session that signed in with the account's custom token. */
  async function linkAccount(accountName: string = randomUUID(), now = NOW) {
    const { uid, customToken } = await linkCloudIdentity(
      { ...dependencies, getNow: () => now },
      { auth: ANONYMOUS_AUTH, data: createTestIdentityToken(accountName) },
    );
    return { uid, token: decodeJwt(customToken).claims as Record<string, unknown> };
  }

  async function readDocument(path: string) {
    return (await firestore.doc(path).get()).data();
  }

  return { dependencies, firestore, linkAccount, readDocument };
}
