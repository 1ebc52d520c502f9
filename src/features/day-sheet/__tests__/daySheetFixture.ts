import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';

import { buildHabit } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { toDayIndex } from '../../../domain/calendar';
import type { RecordSet } from '../../../domain/records';

export const YESTERDAY = '2027-01-13';

export const read = buildHabit({
  name: 'Read',
  goalType: 'minutes',
  target: 30,
  startDate: '2027-01-10',
});

export const getValueField = () => screen.getByLabelText('Value');
export const getNoteField = () => screen.getByLabelText('Note');

/** Opens the sheet of the first habit, which is `read` by default, on `date`. */
export async function openDaySheet(options: Partial<RecordSet> & { date?: string } = {}) {
  const { date = YESTERDAY, ...records } = options;
  const habitId = (records.habits?.[0] ?? read).id;
  const app = await renderApp({ habits: [read], ...records });

  async function showSheet() {
    await app.navigate('DaySheet', { habitId, day: toDayIndex(date) });
    await advanceTime();
  }
  await showSheet();

  return {
    ...app,
    showSheet,
    async pressButton(name: string) {
      await app.user.press(screen.getByRole('button', { name }));
      await advanceTime();
    },
    async swipeSheetAway() {
      act(() => screen.UNSAFE_getByType(BottomSheet).props.onClose());
      await advanceTime();
    },
    /** Makes every write fail, as on a full disk. */
    setReadOnly: (isReadOnly: boolean) =>
      app.device.database.run(`PRAGMA query_only = ${isReadOnly}`),
    readEntry: () => app.services.records.read(({ entries }) => entries.find({ habitId, date })),
    async readNotes() {
      const notes = await app.services.records.read(({ notes }) => notes.listByHabit(habitId));
      return Object.fromEntries(notes.map((note) => [note.date, note.text]));
    },
  };
}
