import * as z from 'zod/mini';

import { CallableError } from '../../functions/src/callableError';
import { createLiveVersion } from '../../functions/src/entitlements/purchase';
import { hashId } from '../../functions/src/hashId';
import type { StoreProof, Verifiers } from '../../functions/src/serverDependencies';
import { entitlementStatusSchema } from '../../src/domain/entitlement';
import { TEST_LOGIN_PREFIX, type TestPurchase } from './testTokens';

const testPurchaseSchema = z.object({
  purchaseId: z.string(),
  status: entitlementStatusSchema,
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.iso.datetime()),
});

function parseTestPurchase(proof: StoreProof): TestPurchase {
  try {
    const json = proof.kind === 'appStoreTransaction' ? proof.signedTransaction : '';
    return testPurchaseSchema.parse(JSON.parse(json));
  } catch {
    throw new CallableError('invalidProof', 'Expected a proof from createTestPurchaseProof.');
  }
}

/** Accepts the logins and proofs of testTokens.ts, and nothing else. */
export const fakeVerifiers: Verifiers = {
  async verifyIdentityToken({ token }) {
    if (!token.startsWith(TEST_LOGIN_PREFIX)) {
      throw new CallableError('invalidToken', 'Expected a token from createTestIdentityToken.');
    }
    return token.slice(TEST_LOGIN_PREFIX.length);
  },

  async verifyStoreProof(proof) {
    const { purchaseId, status, productId, expiresAt } = parseTestPurchase(proof);
    return {
      id: hashId('test', purchaseId),
      replacedId: null,
      grant: { status, productId, expiresAt: expiresAt === null ? null : Date.parse(expiresAt) },
      version: createLiveVersion(Date.now()),
    };
  },
};
