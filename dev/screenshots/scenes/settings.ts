import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';

async function openSettingsTop(page: Page, t: TFunction): Promise<void> {
  await navigateTo(page, 'Tabs', { screen: 'Settings' });
  await page.getByText(t('sync.status.idle')).waitFor();
}

function createSectionStep(section: 'preferences' | 'about'): Scene['open'] {
  return async (page, t) => {
    await navigateTo(page, 'Tabs', { screen: 'Settings' });
    await page
      .getByText(t(`settings.sections.${section}`))
      .evaluate((title) => title.scrollIntoView());
  };
}

export const scenes: Scene[] = [
  { name: 'settings-top', hasCloud: true, open: openSettingsTop },
  { name: 'settings-preferences', open: createSectionStep('preferences') },
  { name: 'settings-bottom', open: createSectionStep('about') },
  { name: 'settings-lifetime', ownership: 'lifetime', open: createSectionStep('about') },
  { name: 'settings-week-start', open: (page) => navigateTo(page, 'WeekStart') },
  { name: 'settings-day-start', open: (page) => navigateTo(page, 'DayStart') },
  { name: 'settings-appearance', open: (page) => navigateTo(page, 'Appearance') },
];
