import { randomUUID } from 'node:crypto';

import { createTestPurchaseProof } from '../../../../dev/functions/testTokens';
import { COLLECTION_NAMES } from '../../../../src/domain/records';
import { ANONYMOUS_AUTH, DAY, NOW, setUpTestServer } from '../../__tests__/testServer';
import { verifyPurchase } from '../../entitlements/verifyPurchase';
import { deleteAccount, finishInterruptedDeletions } from '../deleteAccount';

const ACCOUNT_DELETED = { reason: 'accountDeleted' };

const { dependencies, firestore, linkAccount, readDocument } = setUpTestServer();

type TestAuth = Awaited<ReturnType<typeof linkAccount>>;

function verifyLifetime(auth: TestAuth) {
  const purchase = { purchaseId: randomUUID(), productId: null, expiresAt: null };
  const data = createTestPurchaseProof({ ...purchase, status: 'lifetime' });
  return verifyPurchase(dependencies, { auth, data });
}

async function createAccountWithData(accountName?: string) {
  const auth = await linkAccount(accountName);
  await dependencies.auth.createUser({ uid: auth.uid });
  await verifyLifetime(auth);
  const batch = firestore.batch();
  for (const name of [...COLLECTION_NAMES, 'pendingPurges']) {
    batch.set(firestore.doc(`users/${auth.uid}/${name}/record`), {});
  }
  await batch.commit();
  return auth;
}

/** Lists everything that is stored for `uid`. */
async function listStoredData(uid: string) {
  const collections = await firestore.doc(`users/${uid}`).listCollections();
  const documents = await firestore.getAll(
    firestore.doc(`users/${uid}`),
    firestore.doc(`entitlements/${uid}`),
  );
  const purchases = await firestore.collection('purchases').where('uid', '==', uid).get();
  const { users } = await dependencies.auth.getUsers([{ uid }]);
  return [
    ...collections.map(({ path }) => path),
    ...[...documents, ...purchases.docs].filter(({ exists }) => exists).map(({ ref }) => ref.path),
    ...users.map(() => 'auth user'),
  ];
}

function requestDeletion(auth: TestAuth) {
  return deleteAccount(dependencies, { auth, data: null });
}

async function interruptDeletion(auth: TestAuth) {
  jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Firestore failed.'));
  await expect(requestDeletion(auth)).rejects.toThrow('Firestore failed.');
}

it('removes every document and the auth user', async () => {
  const auth = await createAccountWithData();
  expect(await listStoredData(auth.uid)).toHaveLength(9);

  await requestDeletion(auth);

  expect(await listStoredData(auth.uid)).toEqual([]);
});

it('does not change other accounts', async () => {
  const other = await createAccountWithData();
  const storedData = await listStoredData(other.uid);

  await requestDeletion(await createAccountWithData());

  expect(await listStoredData(other.uid)).toEqual(storedData);
});

it('succeeds when repeated after a lost response', async () => {
  const auth = await createAccountWithData();
  await requestDeletion(auth);
  await expect(requestDeletion(auth)).resolves.toBeUndefined();
});

it('refuses an anonymous caller', async () => {
  await expect(requestDeletion(ANONYMOUS_AUTH)).rejects.toMatchObject({ reason: 'notLinked' });
});

describe('a session of the deleted account', () => {
  it('recreates nothing through verifyPurchase', async () => {
    const auth = await createAccountWithData();
    await requestDeletion(auth);

    await expect(verifyLifetime(auth)).rejects.toMatchObject(ACCOUNT_DELETED);

    expect(await listStoredData(auth.uid)).toEqual([]);
  });

  it('recreates nothing if the deletion happens during the store request', async () => {
    const auth = await createAccountWithData();
    const { verifyStoreProof } = dependencies;
    jest.spyOn(dependencies, 'verifyStoreProof').mockImplementation(async (proof) => {
      await requestDeletion(auth);
      return verifyStoreProof(proof);
    });

    await expect(verifyLifetime(auth)).rejects.toMatchObject(ACCOUNT_DELETED);

    expect(await listStoredData(auth.uid)).toEqual([]);
  });

  it('cannot delete the account that was linked afterwards', async () => {
    const accountName = randomUUID();
    const staleAuth = await createAccountWithData(accountName);
    await requestDeletion(staleAuth);
    const { uid } = await createAccountWithData(accountName);
    const storedData = await listStoredData(uid);

    await expect(requestDeletion(staleAuth)).rejects.toMatchObject(ACCOUNT_DELETED);

    expect(await listStoredData(uid)).toEqual(storedData);
  });
});

describe('an interrupted deletion', () => {
  it('has already removed the entitlement permanently', async () => {
    const auth = await createAccountWithData();
    await interruptDeletion(auth);

    await expect(verifyLifetime(auth)).rejects.toMatchObject(ACCOUNT_DELETED);

    expect(await readDocument(`entitlements/${auth.uid}`)).toBeUndefined();
  });

  it('is finished by a retry', async () => {
    const auth = await createAccountWithData();
    await interruptDeletion(auth);

    await requestDeletion(auth);

    expect(await listStoredData(auth.uid)).toEqual([]);
  });

  it('is finished by the daily job, which skips active accounts', async () => {
    const auth = await createAccountWithData();
    const other = await linkAccount();
    await interruptDeletion(auth);

    await finishInterruptedDeletions({ ...dependencies, getNow: () => NOW + DAY });

    expect(await listStoredData(auth.uid)).toEqual([]);
    expect(await listStoredData(other.uid)).toEqual([`users/${other.uid}`]);
  });

  it('blocks linking while it may still be running', async () => {
    const accountName = randomUUID();
    await interruptDeletion(await createAccountWithData(accountName));

    await expect(linkAccount(accountName)).rejects.toMatchObject({ reason: 'deletionInProgress' });
  });

  it('is finished by a later link, which starts an empty account', async () => {
    const accountName = randomUUID();
    await interruptDeletion(await createAccountWithData(accountName));

    const { uid } = await linkAccount(accountName, NOW + DAY);

    expect(await listStoredData(uid)).toEqual([`users/${uid}`]);
  });
});
