import { omit } from 'es-toolkit';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { COLLECTION_NAMES } from '../../src/domain/records';
import {
  buildEntitlement,
  expectAllowed,
  expectDenied,
  getRecordPath,
  RECORD_BUILDERS,
  setUpRulesEnvironment,
  toDocument,
  type RulesUser,
} from './rulesEnvironment';

const EARLIER = '2026-12-31T23:59:59.999Z';
const LATER = '2027-01-01T00:00:00.001Z';

const { createUser, connectSignedOut, writeAsServer } = setUpRulesEnvironment();
let owner: RulesUser;
let otherUser: RulesUser;
let expiredUser: RulesUser;
let unpaidUser: RulesUser;

beforeAll(async () => {
  owner = await createUser();
  otherUser = await createUser();
  expiredUser = await createUser(buildEntitlement('pro', -1));
  unpaidUser = await createUser(null);
});

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const buildRecord = RECORD_BUILDERS[name];

  async function storeRecord(user: RulesUser) {
    const record = buildRecord();
    const path = getRecordPath(user.uid, name, record);
    await writeAsServer(path, toDocument(record));
    return { record, path };
  }

  describe.each([
    ['a signed-out client', () => connectSignedOut()],
    ['another entitled user', () => otherUser.firestore],
  ])('%s', (_description, getFirestore) => {
    it('cannot read a record', async () => {
      const { path } = await storeRecord(owner);
      await expectDenied(getDoc(doc(getFirestore(), path)));
    });

    it('cannot list the records', async () => {
      await expectDenied(getDocs(collection(getFirestore(), `users/${owner.uid}/${name}`)));
    });

    it('cannot create a record', async () => {
      const record = buildRecord();
      const path = getRecordPath(owner.uid, name, record);
      await expectDenied(setDoc(doc(getFirestore(), path), toDocument(record)));
    });

    it('cannot update a record', async () => {
      const { record, path } = await storeRecord(owner);
      await expectDenied(
        setDoc(doc(getFirestore(), path), toDocument(record, { updatedAt: LATER })),
      );
    });
  });

  it('lets the entitled owner create a record', async () => {
    await expectAllowed(owner.writeRecord(name, buildRecord()));
  });

  it('accepts an update with a later updatedAt', async () => {
    const { record } = await storeRecord(owner);
    await expectAllowed(owner.writeRecord(name, record, { updatedAt: LATER }));
  });

  it('refuses an update with the stored updatedAt', async () => {
    const { record } = await storeRecord(owner);
    await expectDenied(owner.writeRecord(name, record));
  });

  it('refuses an update with an earlier updatedAt', async () => {
    const { record } = await storeRecord(owner);
    await expectDenied(owner.writeRecord(name, record, { updatedAt: EARLIER }));
  });

  it('refuses a delete by the owner', async () => {
    const { path } = await storeRecord(owner);
    await expectDenied(deleteDoc(doc(owner.firestore, path)));
  });

  it('refuses a write by an owner with no entitlement', async () => {
    await expectDenied(unpaidUser.writeRecord(name, buildRecord()));
  });

  it('refuses a write by an owner whose entitlement has expired', async () => {
    await expectDenied(expiredUser.writeRecord(name, buildRecord()));
  });

  it('lets an owner whose entitlement has expired list the records', async () => {
    await storeRecord(expiredUser);
    const records = await getDocs(
      collection(expiredUser.firestore, `users/${expiredUser.uid}/${name}`),
    );
    expect(records.size).toBe(1);
  });
});

describe('entitlement status', () => {
  it.each([
    ['trial', 7],
    ['lifetime', null],
    ['grandfathered', null],
  ])('%s allows writes', async (status, remainingDays) => {
    const user = await createUser(buildEntitlement(status, remainingDays));
    await expectAllowed(user.writeRecord('entries', RECORD_BUILDERS.entries()));
  });

  it('none refuses writes although it has no expiry', async () => {
    const user = await createUser(buildEntitlement('none', null));
    await expectDenied(user.writeRecord('entries', RECORD_BUILDERS.entries()));
  });
});

it('refuses a write by a session from before the account was deleted and linked again', async () => {
  const entitlement = { ...buildEntitlement('pro', 30), accountGeneration: 'second-generation' };
  const user = await createUser(entitlement);
  await expectDenied(user.writeRecord('entries', RECORD_BUILDERS.entries()));
});

it('refuses a write when neither the session nor the entitlement has an accountGeneration', async () => {
  const user = await createUser(omit(buildEntitlement('pro', 30), ['accountGeneration']), {});
  await expectDenied(user.writeRecord('entries', RECORD_BUILDERS.entries()));
});

it('refuses to overwrite a purged habit', async () => {
  const habit = RECORD_BUILDERS.habits();
  const { id, createdAt, updatedAt } = habit;
  const tombstone = { id, createdAt, updatedAt, deletedAt: updatedAt, isPurged: true };
  await writeAsServer(getRecordPath(owner.uid, 'habits', habit), tombstone);

  await expectDenied(owner.writeRecord('habits', habit, { updatedAt: LATER }));
});
