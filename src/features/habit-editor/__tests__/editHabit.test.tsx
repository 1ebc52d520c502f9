import { act, screen } from '@testing-library/react-native';

import { buildEntries, buildHabit } from '../../../../test/support/builders';
import { advanceTime } from '../../../../test/support/renderApp';
import { deleteHabit } from '../../../services/records/habitCommands';
import { openEditor } from './editorDriver';

/** Opens a habit with target 8 and a streak of 4 days. */
function openWater(overrides = {}) {
  const habit = buildHabit({
    name: 'Water',
    goalType: 'count',
    target: 8,
    startDate: '2027-01-10',
    ...overrides,
  });
  return openEditor({ habits: [habit], entries: buildEntries(habit, '2027-01-10', '2027-01-13') });
}

function getStreak({ store }) {
  return store.getState().summaries[0].streaks.current;
}

describe('changing the goal', () => {
  test('a higher target keeps the streak', async () => {
    const editor = await openWater();
    await editor.enterText('Target', '10');
    await editor.save();
    expect(editor.listHabits()).toMatchObject([{ target: 10 }]);
    expect(getStreak(editor)).toBe(4);
  });

  test('"Apply to past days too" leaves the streak that it announces', async () => {
    const editor = await openWater();
    await editor.enterText('Target', '10');
    await editor.setSwitch('Apply to past days too', true);
    expect(screen.getByText(/Your streak will be 0 days/)).toBeOnTheScreen();
    await editor.save();
    expect(getStreak(editor)).toBe(0);
  });

  test('"Apply to past days too" is not offered for an unchanged goal', async () => {
    const editor = await openWater();
    await editor.enterText('Name', 'Tea');
    expect(screen.queryByText('Apply to past days too')).toBeNull();
  });

  test('going back to the stored goal type restores its target', async () => {
    const editor = await openWater();
    await editor.choose('Minutes');
    await editor.choose('Count');
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('8');
  });
});

describe('an edit that judges the history again', () => {
  test('shows the streak before and after, and stores nothing yet', async () => {
    const editor = await openWater();
    await editor.choose('Per week');
    await editor.save();
    expect(screen.getByLabelText('Streak now: 4 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('After saving: 1 week')).toBeOnTheScreen();
    expect(editor.listHabits()).toMatchObject([{ scheduleType: 'daily' }]);
  });

  test('is stored once confirmed', async () => {
    const editor = await openWater();
    await editor.choose('Quit');
    await editor.save();
    await editor.press('Save changes');
    expect(editor.listHabits()).toMatchObject([{ mode: 'quit' }]);
  });
});

describe('leaving', () => {
  test('without changes closes at once', async () => {
    const editor = await openWater();
    await editor.press('Close');
    expect(editor.getRouteName()).toBe('Today');
  });

  test("with the system's back asks first, and keeps the changes", async () => {
    const editor = await openWater();
    await editor.enterText('Name', 'Tea');
    act(() => editor.navigationRef.goBack());
    await editor.press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  });

  test('with Discard stores nothing', async () => {
    const editor = await openWater();
    await editor.enterText('Name', 'Tea');
    await editor.press('Close');
    await editor.press('Discard');
    expect(editor.getRouteName()).toBe('Today');
    expect(editor.listHabits()).toMatchObject([{ name: 'Water' }]);
  });
});

test('Pause opens over the editor, for this habit', async () => {
  const editor = await openWater();
  await editor.press('Rescue step, start date, pause');
  await editor.press(/Take a break/);
  expect(editor.navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Pause',
    params: { habitId: editor.listHabits()[0].id },
  });
});

describe('deleting and archiving', () => {
  test('a cancelled Delete keeps the habit', async () => {
    const editor = await openWater();
    await editor.press('Delete habit');
    await editor.press('Cancel');
    expect(editor.listHabits()).toHaveLength(1);
  });

  test('a confirmed Delete removes the habit and closes, even with changes', async () => {
    const editor = await openWater();
    await editor.enterText('Name', 'Tea');
    await editor.press('Delete habit');
    await editor.press('Delete');
    expect(editor.listHabits()).toEqual([]);
    expect(editor.getRouteName()).toBe('Today');
  });

  test('Archive hides the habit after a confirmation', async () => {
    const editor = await openWater();
    await editor.press('Rescue step, start date, pause');
    await editor.press(/Hide it and keep its history/);
    await editor.user.press(screen.getAllByRole('button', { name: 'Archive' }).at(-1));
    expect(editor.listHabits()).toMatchObject([{ archived: true }]);
  });

  test('an archived habit offers Unarchive', async () => {
    const editor = await openWater({ archived: true });
    await editor.press('Rescue step, start date, pause');
    await editor.press(/Unarchive/);
    expect(editor.listHabits()).toMatchObject([{ archived: false }]);
  });

  test('a habit that is deleted elsewhere replaces the form with a message', async () => {
    const editor = await openWater();
    const [{ id }] = editor.listHabits();
    await act(() => editor.device.services.records.execute(deleteHabit(id)));
    await advanceTime();
    expect(screen.getByText('This habit is no longer here')).toBeOnTheScreen();
  });
});
