import type { Page } from '@playwright/test';

import type { Habit } from '../../src/domain/records';

/** Presses the last button whose name holds `name`, which is the one on the topmost screen. */
export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Stores `fields` in every habit whose name starts with `namePrefix`. */
export function updateHabits(
  page: Page,
  namePrefix: string,
  fields: Partial<Habit>,
): Promise<void> {
  return page.evaluate(
    async ({ namePrefix, fields }) => {
      const habits = yeartileDev.store
        .getState()
        .summaries.filter(({ habit }) => habit.name.startsWith(namePrefix))
        .map(({ habit }) => ({ ...habit, ...fields }));
      await yeartileDev.services.records.execute((transaction) =>
        transaction.saveEdits('habits', habits),
      );
    },
    { namePrefix, fields },
  );
}

export const OPEN_PAUSE = { startDate: '2027-01-11', endDate: null };
