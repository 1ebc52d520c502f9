import { test as baseTest, expect, type Page } from '@playwright/test';

import { type AppSetup, openApp, waitForApp } from '../dev/browser/appDriver';

// `npm test -- browser` builds and serves the preview.
const PREVIEW_URL = process.env.PREVIEW_URL ?? '';

/** Runs the test, and fails it if `page` logged an error or a warning. */
async function runWithConsoleCheck(page: Page, runTest: (page: Page) => Promise<void>) {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });
  await runTest(page);
  expect(messages).toEqual([]);
}

/** `secondPage` has storage of its own, like another install. */
export const test = baseTest.extend<{ secondPage: Page }>({
  page: ({ page }, runTest) => runWithConsoleCheck(page, runTest),
  secondPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runWithConsoleCheck(page, runTest);
    await page.close();
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the top one stay in the document, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns a habit's card on Today, whose label starts with its name and progress. */
export function getHabitCard(page: Page, name: string, progress: string) {
  return page.getByRole('button', { name: `${name}, ${progress}` });
}

/** Opens the app on Thursday 14 January 2027, with a yearly plan and no habits by default. */
export function openPreview(page: Page, setup: AppSetup = {}) {
  return openApp(page, PREVIEW_URL, setup);
}

/** Creates "Water" with a goal of 8 glasses a day from the ideas on an empty Today. */
export async function createWaterHabit(page: Page) {
  await getButton(page, 'Water').click();
  await getButton(page, 'Save').click();
  await expect(getHabitCard(page, 'Water', '0/8')).toBeVisible();
}

export async function reloadApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}
