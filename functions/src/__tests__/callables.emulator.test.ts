import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInAnonymously,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  FUNCTIONS_REGION,
  getEmulatorPorts,
  getTestBasePort,
} from '../../../dev/cloud/emulatorAddresses';
import {
  createTestIdentityToken,
  createTestPurchaseProof,
} from '../../../dev/functions/testTokens';
import type { LinkResponse } from '../../../src/domain/cloudContract';
import { PRODUCT_IDS } from '../../../src/domain/entitlement';
import { buildHabit } from '../../../test/support/builders';

// The callables and the rules together, through the client SDK.

const LIFETIME = { status: 'lifetime', productId: PRODUCT_IDS.lifetime, expiresAt: null } as const;
const DENIED = { code: 'permission-denied' };

const apps: FirebaseApp[] = [];

beforeAll(() => setLogLevel('silent'));
afterAll(() => Promise.all(apps.map(deleteApp)));

function buildProof() {
  return createTestPurchaseProof({ ...LIFETIME, purchaseId: randomUUID() });
}

async function createAnonymousDevice() {
  const ports = getEmulatorPorts(getTestBasePort());
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'test' }, randomUUID());
  apps.push(app);
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, ports.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, ports.functions);
  await signInAnonymously(auth);

  async function callFunction<Response>(name: string, data?: unknown) {
    return (await httpsCallable<unknown, Response>(functions, name)(data)).data;
  }

  function uploadHabit() {
    const habit = buildHabit();
    const reference = doc(firestore, `users/${auth.currentUser?.uid}/habits/${habit.id}`);
    return setDoc(reference, { ...habit, serverUpdatedAt: serverTimestamp() });
  }

  return { auth, callFunction, uploadHabit };
}

async function createLinkedDevice(accountName: string = randomUUID()) {
  const device = await createAnonymousDevice();
  const token = createTestIdentityToken(accountName);
  const { customToken } = await device.callFunction<LinkResponse>('linkCloudIdentity', token);
  await signInWithCustomToken(device.auth, customToken);
  return device;
}

it('allows uploads only after a purchase is verified', async () => {
  const device = await createLinkedDevice();
  await expect(device.uploadHabit()).rejects.toMatchObject(DENIED);

  expect(await device.callFunction('verifyPurchase', buildProof())).toEqual(LIFETIME);

  await expect(device.uploadHabit()).resolves.toBeUndefined();
});

it('allows uploads after the ID token is refreshed', async () => {
  const device = await createLinkedDevice();
  await device.callFunction('verifyPurchase', buildProof());

  await device.auth.currentUser?.getIdToken(true);

  await expect(device.uploadHabit()).resolves.toBeUndefined();
});

it('refuses verifyPurchase for an anonymous session', async () => {
  const device = await createAnonymousDevice();

  await expect(device.callFunction('verifyPurchase', buildProof())).rejects.toMatchObject({
    code: 'functions/unauthenticated',
    details: { reason: 'notLinked' },
  });
});

it('refuses the session of a deleted account, also after its uid is linked again', async () => {
  const accountName = randomUUID();
  const staleDevice = await createLinkedDevice(accountName);
  await (await createLinkedDevice(accountName)).callFunction('deleteAccount');
  const relinkedDevice = await createLinkedDevice(accountName);
  await relinkedDevice.callFunction('verifyPurchase', buildProof());

  await expect(staleDevice.uploadHabit()).rejects.toMatchObject(DENIED);
  await expect(staleDevice.callFunction('verifyPurchase', buildProof())).rejects.toMatchObject({
    details: { reason: 'accountDeleted' },
  });
  await expect(relinkedDevice.uploadHabit()).resolves.toBeUndefined();
});
