import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createWaterHabit, getButton, getHabitCard, getText, openPreview, test } from './fixtures';

/** Exports from the Export screen, and returns the downloaded file's path. */
async function exportBackup(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export backup').click(),
  ]);
  return download.path();
}

async function chooseImportFile(page: Page, filePath: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles(filePath);
}

async function expirePlan(page: Page) {
  await getButton(page, 'Open dev menu').click();
  await getText(page, 'expired').click();
  await getButton(page, 'Close dev menu').click();
}

test('an exported backup restores the history on a new install', async ({ page, secondPage }) => {
  await openPreview(page);
  await createWaterHabit(page);
  await getButton(page, 'Add 1 to Water').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Export/).click();
  const filePath = await exportBackup(page);

  await openPreview(secondPage);
  await getButton(secondPage, 'Import from a backup or another app').click();
  await chooseImportFile(secondPage, filePath);
  await getButton(secondPage, 'Merge into my habits').click();
  await getButton(secondPage, 'Done').click();

  await expect(getHabitCard(secondPage, 'Water', '1/8')).toBeVisible();
});

test('an expired plan shows the paywall and still exports the habits', async ({ page }) => {
  await openPreview(page);
  await createWaterHabit(page);

  await expirePlan(page);
  await expect(getText(page, 'Your plan has ended')).toBeVisible();
  await getButton(page, /^Export/).click();
  const backup = JSON.parse(await readFile(await exportBackup(page), 'utf8'));

  expect(backup.habits).toMatchObject([{ name: 'Water' }]);
});
