import type { Page } from '@playwright/test';

/** Opens the dev menu at the widget gallery, and optionally sets the small widget's habit. */
export async function openWidgetGallery(page: Page, smallHabitId?: string): Promise<void> {
  await page.evaluate(
    (habitIds) => yeartileDev.services.widgets.selectHabits(-1, habitIds),
    smallHabitId === undefined ? [] : [smallHabitId],
  );
  await page.getByLabel('Open dev menu').click();
  await page.getByText('Edit small widget').scrollIntoViewIfNeeded();
}
