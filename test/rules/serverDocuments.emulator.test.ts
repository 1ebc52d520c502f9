import { randomUUID } from 'node:crypto';

import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {
  buildEntitlement,
  expectDenied,
  setUpRulesEnvironment,
  type RulesUser,
} from './rulesEnvironment';

const { createUser, connectSignedOut, writeAsServer } = setUpRulesEnvironment();
let owner: RulesUser;
let otherUser: RulesUser;

beforeAll(async () => {
  owner = await createUser();
  otherUser = await createUser();
  for (const path of ['purchases', 'users', `users/${owner.uid}/pendingPurges`]) {
    await writeAsServer(`${path}/${owner.uid}`, { uid: owner.uid });
  }
});

describe.each([
  ['a signed-out client', () => connectSignedOut()],
  ['another user', () => otherUser.firestore],
  ['the owner', () => owner.firestore],
])('%s', (_description, getFirestore) => {
  describe.each(['entitlements', 'purchases', 'users', 'users/{uid}/pendingPurges'])(
    '%s',
    (path) => {
      const getCollection = () => collection(getFirestore(), path.replace('{uid}', owner.uid));

      it('cannot create a document', async () => {
        await expectDenied(setDoc(doc(getCollection(), randomUUID()), { uid: owner.uid }));
      });

      it('cannot update a document', async () => {
        await expectDenied(updateDoc(doc(getCollection(), owner.uid), { status: 'lifetime' }));
      });

      it('cannot delete a document', async () => {
        await expectDenied(deleteDoc(doc(getCollection(), owner.uid)));
      });

      it('cannot list the documents', async () => {
        await expectDenied(getDocs(getCollection()));
      });
    },
  );

  it('cannot read a purchase', async () => {
    await expectDenied(getDoc(doc(getFirestore(), `purchases/${owner.uid}`)));
  });

  it('cannot read an account document', async () => {
    await expectDenied(getDoc(doc(getFirestore(), `users/${owner.uid}`)));
  });

  it('cannot write to an unknown collection of the user', async () => {
    await expectDenied(setDoc(doc(getFirestore(), `users/${owner.uid}/roles/admin`), {}));
  });

  it('cannot query the habits of all users', async () => {
    await expectDenied(getDocs(collectionGroup(getFirestore(), 'habits')));
  });
});

it('refuses a user who grants themselves an entitlement', async () => {
  const user = await createUser(null);
  const reference = doc(user.firestore, `entitlements/${user.uid}`);
  await expectDenied(setDoc(reference, buildEntitlement('lifetime', null)));
});

it('lets the owner read their entitlement', async () => {
  const entitlement = await getDoc(doc(owner.firestore, `entitlements/${owner.uid}`));
  expect(entitlement.get('status')).toBe('pro');
});

it("refuses to read another user's entitlement", async () => {
  await expectDenied(getDoc(doc(otherUser.firestore, `entitlements/${owner.uid}`)));
});

it('refuses to read an entitlement signed out', async () => {
  await expectDenied(getDoc(doc(connectSignedOut(), `entitlements/${owner.uid}`)));
});
