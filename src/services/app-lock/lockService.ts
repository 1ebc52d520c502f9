import { createStore } from 'zustand/vanilla';

import type { Settings } from '../../domain/settings';
import type { Localization } from '../../i18n/localization';
import type { Observable } from '../core/observable';
import type { AppLifecycle, LifecycleStatus, ReportError } from '../core/platform';
import type { Service } from '../core/service';
import type { StoredValue } from '../core/storedValue';
import type { DeviceAuthenticator, PromptResult } from './deviceAuthenticator';

export interface AppLockState {
  /** The user must authenticate before the app shows anything. */
  isLocked: boolean;
  /** The lock is on and the app is not active, as in the app switcher. */
  isCovered: boolean;
  isAuthenticating: boolean;
  /** The last prompt ended in a failure other than a cancellation. */
  hasFailed: boolean;
  hasPasscode: boolean;
}

export interface LockService extends Service {
  state: Observable<AppLockState>;
  unlock(): Promise<void>;
  /** Authenticates, then stores the setting. Rejects only if the setting cannot be stored. */
  setEnabled(isEnabled: boolean): Promise<void>;
  refreshHasPasscode(): Promise<void>;
}

interface AppLockDependencies {
  authenticator: DeviceAuthenticator;
  lifecycle: AppLifecycle;
  reportError: ReportError;
  settings: StoredValue<Settings>;
  localization: { state: Observable<Localization> };
}

export function createLockService(dependencies: AppLockDependencies): LockService {
  const { authenticator, lifecycle, reportError, settings, localization } = dependencies;
  const state = createStore<AppLockState>(() => ({
    isLocked: false,
    isCovered: false,
    isAuthenticating: false,
    hasFailed: false,
    hasPasscode: true,
  }));
  const isLockEnabled = () => settings.state.getState().isAppLockEnabled;
  let shouldPromptWhenActive = false;

  async function refreshHasPasscode() {
    state.setState({ hasPasscode: await authenticator.hasPasscode() });
  }

  async function showPrompt(
    promptKey: 'unlock' | 'turnOn' | 'turnOff',
  ): Promise<PromptResult | 'noPasscode'> {
    const { t } = localization.state.getState();
    try {
      await refreshHasPasscode();
      if (!state.getState().hasPasscode) return 'noPasscode';
      return await authenticator.authenticate(t(`appLock.prompt.${promptKey}`), t('common.cancel'));
    } catch (error) {
      reportError(error);
      return 'failed';
    }
  }

  /** Returns whether the action of `promptKey` may go ahead. */
  async function authorizeAction(promptKey: Parameters<typeof showPrompt>[0]): Promise<boolean> {
    if (state.getState().isAuthenticating) return false;
    state.setState({ isAuthenticating: true, hasFailed: false });
    const result = await showPrompt(promptKey);
    // Only the owner can remove a passcode, and without one no prompt could ever succeed.
    const isAuthorized =
      result === 'success' || (result === 'noPasscode' && promptKey !== 'turnOn');
    state.setState(({ isLocked }) => ({
      isLocked: isLocked && !isAuthorized,
      isAuthenticating: false,
      hasFailed: result === 'failed',
    }));
    return isAuthorized;
  }

  async function unlock() {
    await authorizeAction('unlock');
  }

  function updatePreview() {
    authenticator.setPreviewHidden(isLockEnabled()).catch(reportError);
  }

  async function setEnabled(isEnabled: boolean) {
    if (!(await authorizeAction(isEnabled ? 'turnOn' : 'turnOff'))) return;
    await settings.update((stored) => ({ ...stored, isAppLockEnabled: isEnabled }));
    updatePreview();
  }

  function lock() {
    // Android's passcode screen sends the app to the background. Prompting again after that
    // return would trap a user who cancels.
    shouldPromptWhenActive = !state.getState().isAuthenticating;
    state.setState({ isLocked: true });
  }

  function handleStatus(status: LifecycleStatus) {
    state.setState({ isCovered: isLockEnabled() && status !== 'active' });
    if (!isLockEnabled()) return;
    if (status === 'background') lock();
    if (status !== 'active') return;
    updatePreview();
    if (shouldPromptWhenActive) {
      shouldPromptWhenActive = false;
      void unlock();
    }
  }

  function watch() {
    if (isLockEnabled()) lock();
    handleStatus(lifecycle.getStatus());
    return lifecycle.subscribe(handleStatus);
  }

  return { state, watch, unlock, setEnabled, refreshHasPasscode };
}
