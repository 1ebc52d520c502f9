import { expect, type Locator } from '@playwright/test';

import { createWaterHabit, getButton, getHabitCard, openPreview, test } from './fixtures';

const FRAME_COUNT = 20;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Returns the distinct vertical offsets that `locator` has in the next `FRAME_COUNT` frames. */
function recordOffsets(locator: Locator): Promise<number[]> {
  return locator.evaluate(async (element, frameCount) => {
    const offsets = new Set<number>();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      offsets.add(Math.round(element.getBoundingClientRect().top));
      await new Promise(requestAnimationFrame);
    }
    return [...offsets];
  }, FRAME_COUNT);
}

test('a sheet opens without sliding', async ({ page }) => {
  await openPreview(page);
  await createWaterHabit(page);
  await getHabitCard(page, 'Water', '0/8').click();

  await getButton(page, /^Today, /).click();
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await expect(noteField).toBeInViewport();

  expect(await recordOffsets(noteField)).toHaveLength(1);
});
