import type { Page } from '@playwright/test';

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

export const scenes: Scene[] = [
  {
    name: 'app-lock-on',
    async open(page) {
      await navigateTo(page, 'AppLock');
      await page.getByRole('switch').click();
    },
  },
  {
    name: 'app-lock-no-passcode',
    async open(page) {
      await page.evaluate(() => yeartileDev.standIns.authenticator.setHasPasscode(false));
      await navigateTo(page, 'AppLock');
    },
  },
  { name: 'app-lock-locked', seed: 'realisticYear', open: (page) => lockApp(page, 'cancelled') },
  {
    name: 'app-lock-failed-over-picker',
    seed: 'realisticYear',
    async open(page, t) {
      await navigateTo(page, 'Pause', {});
      await page.getByText(t('manageHabits.pause.kinds.untilDate.title')).click();
      await page.getByText(t('manageHabits.pause.lastDay')).click();
      await lockApp(page, 'failed');
    },
  },
];
