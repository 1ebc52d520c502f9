import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CloudIdentity } from '../../src/services/sync/cloudIdentity';
import { createTestIdentityToken } from '../functions/testTokens';

export interface FakeIdentityState {
  /** The test login on this device, or null when it is signed out. */
  accountName: string | null;
  /** False behaves like Android before the user has chosen an account. */
  isAuthorized: boolean;
  /** Whether the user closes the account chooser. */
  isDeclining: boolean;
}

export interface FakeCloudIdentity extends CloudIdentity {
  state: StoreApi<FakeIdentityState>;
}

export function createFakeCloudIdentity(
  initialState: Partial<FakeIdentityState> = {},
): FakeCloudIdentity {
  const state = createStore<FakeIdentityState>(() => ({
    accountName: 'first',
    isAuthorized: true,
    isDeclining: false,
    ...initialState,
  }));

  return {
    state,
    async getAccount() {
      const { accountName } = state.getState();
      return accountName === null
        ? { status: 'signedOut' }
        : { status: 'available', accountId: accountName };
    },
    async requestToken(mode) {
      const { accountName, isAuthorized, isDeclining } = state.getState();
      const isGranted = mode === 'automatic' ? isAuthorized : !isDeclining;
      return accountName !== null && isGranted ? createTestIdentityToken(accountName) : null;
    },
    subscribe: (listener) =>
      state.subscribe(({ accountName }, previous) => {
        if (accountName !== previous.accountName) listener();
      }),
  };
}
