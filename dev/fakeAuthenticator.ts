import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  DeviceAuthenticator,
  PromptResult,
} from '../src/services/app-lock/deviceAuthenticator';

interface FakeAuthenticatorState {
  hasPasscode: boolean;
  /** How every prompt ends. A `pending` prompt stays open until this changes. */
  promptResult: PromptResult | 'pending';
  promptMessages: string[];
  isPreviewHidden: boolean;
}

export interface FakeAuthenticator extends DeviceAuthenticator {
  state: StoreApi<FakeAuthenticatorState>;
  setHasPasscode(hasPasscode: boolean): void;
  setPromptResult(promptResult: FakeAuthenticatorState['promptResult']): void;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const state = createStore<FakeAuthenticatorState>(() => ({
    hasPasscode: true,
    promptResult: 'success',
    promptMessages: [],
    isPreviewHidden: false,
  }));

  function authenticate(promptMessage: string) {
    return new Promise<PromptResult>((resolve) => {
      const unsubscribe = state.subscribe(({ promptResult }) => {
        if (promptResult === 'pending') return;
        unsubscribe();
        resolve(promptResult);
      });
      state.setState({ promptMessages: [...state.getState().promptMessages, promptMessage] });
    });
  }

  return {
    state,
    setHasPasscode: (hasPasscode) => state.setState({ hasPasscode }),
    setPromptResult: (promptResult) => state.setState({ promptResult }),
    hasPasscode: async () => state.getState().hasPasscode,
    authenticate,
    setPreviewHidden: async (isPreviewHidden) => state.setState({ isPreviewHidden }),
  };
}
