import { navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings-top',
    hasCloud: true,
    async open(page, t) {
      await navigateTo(page, 'Tabs', { screen: 'Settings' });
      await page.getByText(t('sync.status.idle')).waitFor();
    },
  },
  {
    name: 'settings-bottom',
    async open(page, t) {
      await navigateTo(page, 'Tabs', { screen: 'Settings' });
      await page
        .getByText(t('settings.sections.about'))
        .evaluate((title) => title.scrollIntoView());
    },
  },
  { name: 'settings-week-start', open: (page) => navigateTo(page, 'WeekStart') },
  { name: 'settings-day-start', open: (page) => navigateTo(page, 'DayStart') },
  { name: 'settings-appearance', open: (page) => navigateTo(page, 'Appearance') },
];
