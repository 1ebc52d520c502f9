import { expect } from '@playwright/test';

import {
  createWaterHabit,
  getButton,
  getHabitCard,
  getText,
  openPreview,
  reloadApp,
  test,
} from './fixtures';

test("a new user's trial, first habit and check-in survive a reload", async ({ page }) => {
  await openPreview(page, { ownership: 'none' });
  await getButton(page, 'Try 7 days, then $2.99 a month').click();
  await expect(getText(page, 'No habits yet')).toBeVisible();

  await getButton(page, 'Create').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Water');
  await page.getByRole('radio', { name: 'Count' }).click();
  await page.getByRole('textbox', { name: 'Target' }).fill('8');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add 1 to Water').click();
  await expect(getText(page, 'Water: 1/8')).toBeVisible();
  await reloadApp(page);

  await expect(getHabitCard(page, 'Water', '1/8')).toBeVisible();
});

test('a note written in the day sheet appears in the history', async ({ page }) => {
  await openPreview(page);
  await createWaterHabit(page);

  await getHabitCard(page, 'Water', '0/8').click();
  await getButton(page, /^Today, /).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Bought a bigger bottle');
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Today, .*Bought a bigger bottle/)).toBeVisible();
});

test('a paused habit is not due until it is resumed', async ({ page }) => {
  await openPreview(page);
  await createWaterHabit(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Pause all/).click();
  await getButton(page, 'Pause habit').click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(getText(page, 'Nothing due')).toBeVisible();
  await getButton(page, 'Resume Water').click();

  await expect(getHabitCard(page, 'Water', '0/8')).toBeVisible();
});

test('a year of history opens in the detail, Statistics and Overview', async ({ page }) => {
  await openPreview(page, { seed: 'realisticYear' });

  await getButton(page, /^Water, /).click();
  await getButton(page, /^Current streak/).click();
  await expect(page.getByRole('heading', { name: 'Statistics' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Overview' }).click();

  await expect(getText(page, 'Goals met')).toBeVisible();
});
