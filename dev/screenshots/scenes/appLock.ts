import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';

function lockApp(page: Page, promptResult: 'cancelled' | 'failed') {
  return page.evaluate(async (promptResult) => {
    await yeartileDev.services.appLock.setEnabled(true);
    yeartileDev.standIns.authenticator.setPromptResult(promptResult);
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }, promptResult);
}

async function openAppLockOn(page: Page): Promise<void> {
  await navigateTo(page, 'AppLock');
  await page.getByRole('switch').click();
}

async function openAppLockNoPasscode(page: Page): Promise<void> {
  await page.evaluate(() => yeartileDev.standIns.authenticator.setHasPasscode(false));
  await navigateTo(page, 'AppLock');
}

async function openAppLockFailedOverPicker(page: Page, t: TFunction): Promise<void> {
  await navigateTo(page, 'Pause', {});
  await page.getByText(t('manageHabits.pause.kinds.untilDate.title')).click();
  await page.getByText(t('manageHabits.pause.lastDay')).click();
  await lockApp(page, 'failed');
}

export const scenes: Scene[] = [
  { name: 'app-lock-on', open: openAppLockOn },
  { name: 'app-lock-no-passcode', open: openAppLockNoPasscode },
  { name: 'app-lock-locked', seed: 'realisticYear', open: (page) => lockApp(page, 'cancelled') },
  { name: 'app-lock-failed-over-picker', seed: 'realisticYear', open: openAppLockFailedOverPicker },
];
