import type {
  IdentityToken,
  PurchaseProof,
  ServerEntitlement,
} from '../../src/domain/cloudContract';

// Test logins and receipts. Only the fake verifiers in this directory accept them.

export interface TestPurchase extends ServerEntitlement {
  purchaseId: string;
}

export const TEST_LOGIN_PREFIX = 'test-login:';

export function createTestIdentityToken(accountName: string): IdentityToken {
  return { provider: 'icloud', token: `${TEST_LOGIN_PREFIX}${accountName}` };
}

export function createTestPurchaseProof(purchase: TestPurchase): PurchaseProof {
  return {
    kind: 'appStoreTransaction',
    signedTransaction: JSON.stringify(purchase),
    signedRenewalInfo: null,
  };
}
