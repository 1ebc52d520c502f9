import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, Timestamp } from 'firebase/firestore';

import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  getEmulatorPorts,
  getTestBasePort,
} from '../../dev/cloud/emulatorAddresses';
import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import { getRecordKey, type AnyRecord, type CollectionName } from '../../src/domain/records';
import { buildEntry, buildHabit, buildNote, buildReminder, TODAY } from '../support/builders';

const ACCOUNT_GENERATION = 'first-generation';

export const RECORD_BUILDERS = {
  habits: () => buildHabit(),
  entries: () => buildEntry(buildHabit(), TODAY),
  notes: () => buildNote(buildHabit(), TODAY, 'Felt calm'),
  reminders: () => buildReminder(buildHabit(), '07:30'),
};

export function buildEntitlement(status: string, remainingDays: number | null) {
  const expiresAt =
    remainingDays === null
      ? null
      : Timestamp.fromMillis(Date.now() + remainingDays * MILLISECONDS_PER_DAY);
  return { status, productId: null, expiresAt, accountGeneration: ACCOUNT_GENERATION };
}

export function getRecordPath(uid: string, name: CollectionName, record: AnyRecord) {
  return `users/${uid}/${name}/${getRecordKey(record)}`;
}

export function toDocument(record: AnyRecord, overrides: object = {}) {
  return { ...record, serverUpdatedAt: serverTimestamp(), ...overrides };
}

/** Connects the calling test file to the emulator. Every user has a new uid, so files run in parallel. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs each refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: EMULATOR_PROJECT_ID,
      firestore: { host: EMULATOR_HOST, port: getEmulatorPorts(getTestBasePort()).firestore },
    });
  });

  afterAll(() => environment.cleanup());

  function writeAsServer(path: string, data: object) {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), data),
    );
  }

  async function createUser(
    entitlement: object | null = buildEntitlement('pro', 30),
    claims: object = { accountGeneration: ACCOUNT_GENERATION },
  ) {
    const uid = randomUUID();
    if (entitlement !== null) await writeAsServer(`entitlements/${uid}`, entitlement);
    const firestore = environment.authenticatedContext(uid, claims).firestore();

    function writeRecord(name: CollectionName, record: AnyRecord, overrides: object = {}) {
      return setDoc(
        doc(firestore, getRecordPath(uid, name, record)),
        toDocument(record, overrides),
      );
    }

    return { uid, firestore, writeRecord };
  }

  function connectSignedOut() {
    return environment.unauthenticatedContext().firestore();
  }

  return { writeAsServer, createUser, connectSignedOut };
}

export type RulesUser = Awaited<ReturnType<ReturnType<typeof setUpRulesEnvironment>['createUser']>>;

export async function expectAllowed(request: Promise<unknown>) {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(request: Promise<unknown>) {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
