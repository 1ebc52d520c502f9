import { randomUUID } from 'node:crypto';

import { createTestIdentityToken, createTestPurchaseProof } from '../../dev/functions/testTokens';
import type { ServerEntitlement } from '../../src/domain/cloudContract';
import { PRODUCT_IDS } from '../../src/domain/entitlement';
import { getRecordKey } from '../../src/domain/records';
import type { CloudBackend, CloudDocument } from '../../src/services/sync/cloudBackend';
import { buildEntries, buildEntry, buildHabit, TODAY } from '../support/builders';

const LIFETIME = { status: 'lifetime', productId: PRODUCT_IDS.lifetime, expiresAt: null } as const;
const REFUSED = { code: 'refused' };
const FIRST_PAGE = { after: null, limit: 10 };
const LATER = '2027-01-02T00:00:00.000Z';

function buildProof(entitlement: ServerEntitlement = LIFETIME) {
  return createTestPurchaseProof({ ...entitlement, purchaseId: randomUUID() });
}

function listFields(documents: CloudDocument[]) {
  return documents.map(({ fields }) => fields);
}

/** What every `CloudBackend` does. Each call of `createBackend` is a new device on one server. */
export function describeBackendContract(createBackend: () => CloudBackend) {
  const linkDevice = (accountName: string = randomUUID()) =>
    createBackend().linkAccount(createTestIdentityToken(accountName));

  async function linkWithEntitlement(accountName?: string) {
    const session = await linkDevice(accountName);
    await session.verifyPurchase(buildProof());
    return session;
  }

  describe('account', () => {
    it('has no session before a link, and restores the session after it', async () => {
      const backend = createBackend();
      expect(await backend.restoreSession()).toBeNull();
      const { accountKey } = await backend.linkAccount(createTestIdentityToken(randomUUID()));
      expect(await backend.restoreSession()).toMatchObject({ accountKey });
    });

    it('refuses an invalid token', async () => {
      const request = createBackend().linkAccount({ provider: 'icloud', token: 'invalid' });
      await expect(request).rejects.toMatchObject({ code: 'identity' });
    });

    it('replaces the session when another account is linked', async () => {
      const backend = createBackend();
      const first = await backend.linkAccount(createTestIdentityToken(randomUUID()));
      const second = await backend.linkAccount(createTestIdentityToken(randomUUID()));
      expect(second.accountKey).not.toBe(first.accountKey);
      expect(await backend.restoreSession()).toMatchObject({ accountKey: second.accountKey });
    });

    it('holds an entitlement only after a purchase is verified', async () => {
      const session = await linkDevice();
      expect(await session.getEntitlement()).toBeNull();
      const yearly = {
        status: 'pro',
        productId: PRODUCT_IDS.yearly,
        expiresAt: '2100-01-01T00:00:00.000Z',
      } as const;
      expect(await session.verifyPurchase(buildProof(yearly))).toEqual(yearly);
      expect(await session.getEntitlement()).toEqual(yearly);
    });

    it('reports a server time that is not after the next write', async () => {
      const session = await linkWithEntitlement();
      const serverTime = await session.getServerTime();
      await session.write('habits', [buildHabit()]);
      const [document] = await session.getPage({ collection: 'habits', ...FIRST_PAGE });
      const elapsedMilliseconds = (document?.position.microseconds ?? 0) / 1000 - serverTime;
      expect(elapsedMilliseconds).toBeGreaterThanOrEqual(0);
      expect(elapsedMilliseconds).toBeLessThan(60_000);
    });

    it('empties a deleted account, and ends its other sessions also after a new link', async () => {
      const accountName = randomUUID();
      const otherSession = await linkWithEntitlement(accountName);
      await otherSession.write('habits', [buildHabit()]);
      await (await linkDevice(accountName)).deleteAccount();

      const newSession = await linkWithEntitlement(accountName);
      expect(newSession.accountKey).not.toBe(otherSession.accountKey);
      expect(await newSession.getPage({ collection: 'habits', ...FIRST_PAGE })).toEqual([]);
      expect(await otherSession.getEntitlement()).toBeNull();
      await expect(otherSession.write('habits', [buildHabit()])).rejects.toMatchObject(REFUSED);
      await expect(otherSession.verifyPurchase(buildProof())).rejects.toMatchObject({
        code: 'sessionEnded',
      });
    });
  });

  describe('write', () => {
    it('is refused without an entitlement', async () => {
      await expect((await linkDevice()).write('habits', [buildHabit()])).rejects.toMatchObject(
        REFUSED,
      );
    });

    it('is refused for an invalid record', async () => {
      const entry = buildEntry(buildHabit(), TODAY, { value: -1 });
      const session = await linkWithEntitlement();
      await expect(session.write('entries', [entry])).rejects.toMatchObject(REFUSED);
    });

    it('replaces a record only with a later version', async () => {
      const session = await linkWithEntitlement();
      const habit = buildHabit();
      const laterHabit = { ...habit, name: 'Read 📚', updatedAt: LATER };
      await session.write('habits', [habit]);
      await expect(session.write('habits', [habit])).rejects.toMatchObject(REFUSED);
      await session.write('habits', [laterHabit]);
      expect(listFields(await session.getDocuments('habits', [habit.id]))).toEqual([laterHabit]);
    });

    it('stores nothing of a batch with one refused record', async () => {
      const session = await linkWithEntitlement();
      const [storedHabit, newHabit] = [buildHabit(), buildHabit()];
      await session.write('habits', [storedHabit]);
      await expect(session.write('habits', [newHabit, storedHabit])).rejects.toMatchObject(REFUSED);
      expect(await session.getDocuments('habits', [newHabit.id])).toEqual([]);
    });
  });

  describe('read', () => {
    it('pages by server time and then by id, also within one batch', async () => {
      const session = await linkWithEntitlement();
      const entries = buildEntries(buildHabit(), '2027-01-01', '2027-01-05');
      await session.write('entries', entries.slice(2));
      await session.write('entries', entries.slice(0, 2));

      const firstPage = await session.getPage({ collection: 'entries', after: null, limit: 2 });
      const after = firstPage.at(-1)?.position ?? null;
      const secondPage = await session.getPage({ collection: 'entries', after, limit: 10 });
      expect(listFields(firstPage)).toEqual(entries.slice(2, 4));
      expect(listFields(secondPage)).toEqual([entries[4], entries[0], entries[1]]);
    });

    it('begins after a whole instant when the position has no document id', async () => {
      const session = await linkWithEntitlement();
      const laterHabit = buildHabit();
      await session.write('habits', [buildHabit(), buildHabit()]);
      await session.write('habits', [laterHabit]);
      const [first] = await session.getPage({ collection: 'habits', ...FIRST_PAGE });
      const after = { microseconds: first?.position.microseconds ?? 0, documentId: null };
      const page = await session.getPage({ collection: 'habits', after, limit: 10 });
      expect(listFields(page)).toEqual([laterHabit]);
    });

    it('returns the existing documents among 40 ids', async () => {
      const session = await linkWithEntitlement();
      const entries = buildEntries(buildHabit(), '2026-01-01', '2026-02-09');
      const storedEntries = [...entries.slice(0, 1), ...entries.slice(-1)];
      await session.write('entries', storedEntries);
      const documents = await session.getDocuments('entries', entries.map(getRecordKey));
      expect(listFields(documents)).toEqual(storedEntries);
    });

    it("shows nothing of another account's records", async () => {
      await (await linkWithEntitlement()).write('habits', [buildHabit()]);
      expect(await (await linkDevice()).getPage({ collection: 'habits', ...FIRST_PAGE })).toEqual(
        [],
      );
    });

    it("delivers a listener's whole page after another device's write", async () => {
      const accountName = randomUUID();
      const writer = await linkWithEntitlement(accountName);
      const reader = await linkDevice(accountName);
      const habits = [buildHabit(), buildHabit()];
      await writer.write('habits', habits.slice(0, 1));

      const page = await new Promise<CloudDocument[]>((resolve, reject) => {
        const unsubscribe = reader.listen(
          { collection: 'habits', ...FIRST_PAGE },
          {
            onPage(documents) {
              if (documents.length === 1) writer.write('habits', habits.slice(1)).catch(reject);
              if (documents.length < 2) return;
              unsubscribe();
              resolve(documents);
            },
            onError: reject,
          },
        );
      });
      expect(listFields(page)).toEqual(habits);
    });
  });
}
