import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildHabit, TODAY } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { SWATCHES } from '../../../theme/tokens';
import { openEditor } from './editorDriver';

const WATER = { name: 'Water', goalType: 'count', target: 8 };

describe('saving', () => {
  test('a name is enough for a daily habit that starts today', async () => {
    const editor = await openEditor();
    await editor.enterText('Name', '  Stretch ');
    await editor.save();
    expect(editor.listHabits()).toMatchObject([
      { name: 'Stretch', goalType: 'once', target: 1, scheduleType: 'daily', startDate: TODAY },
    ]);
    expect(editor.getRouteName()).toBe('Today');
  });

  test('the goal, unit and weekdays are stored', async () => {
    const editor = await openEditor({ draft: { name: 'Water' } });
    await editor.choose('Count');
    await editor.enterText('Target', '8');
    await editor.enterText('Unit', 'glasses');
    await editor.choose('Weekdays');
    await editor.toggle('Tuesday');
    await editor.toggle('Sunday');
    await editor.save();
    expect(editor.listHabits()).toMatchObject([
      { goalType: 'count', target: 8, unit: 'glasses', weekdays: [0, 1, 3, 4, 5] },
    ]);
  });

  test('the icon and the swatch are stored', async () => {
    const editor = await openEditor({ draft: WATER });
    await editor.press('Choose an icon');
    await editor.choose('Glass');
    await editor.choose('Teal');
    await editor.save();
    expect(editor.listHabits()).toMatchObject([{ icon: 'cup-water', colour: SWATCHES.teal }]);
  });

  test('a colour chosen from the spectrum is stored', async () => {
    const editor = await openEditor({ draft: WATER });
    await editor.press('Custom colour');
    await editor.choose('Red, deep');
    await editor.save();
    expect(editor.listHabits()).toMatchObject([{ colour: '#AF1D1D' }]);
  });

  test('a typed custom colour is stored', async () => {
    const editor = await openEditor({ draft: WATER });
    await editor.press('Custom colour');
    await editor.enterText('Hex code', 'b45384');
    await editor.save();
    expect(editor.listHabits()).toMatchObject([{ colour: '#B45384' }]);
  });

  test('a message stays above the Save button', async () => {
    const editor = await openEditor({ draft: WATER });
    fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 68 } } });
    act(() => editor.store.getState().showMessage({ text: 'Your 7-day trial has started' }));
    expect(screen.getByTestId('snackbar-layer')).toHaveStyle({ bottom: 68 });
  });

  test('two quick taps create one habit', async () => {
    const editor = await openEditor({ draft: WATER });
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(editor.listHabits()).toHaveLength(1);
  });

  test('a failed save is shown, and a second try stores what was typed', async () => {
    const editor = await openEditor();
    jest
      .spyOn(editor.device.services.records, 'execute')
      .mockRejectedValueOnce(new Error('Disk full'));
    await editor.enterText('Name', 'Stretch');
    await editor.save();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);

    await editor.save();
    expect(editor.listHabits()).toMatchObject([{ name: 'Stretch' }]);
  });
});

describe('the start date', () => {
  async function openDatePicker(settings = {}) {
    const editor = await openEditor({ draft: { name: 'Smoking', mode: 'quit' }, settings });
    await editor.press('Start date');
    await editor.press(/Today$/);
    return editor;
  }

  test('an earlier date is stored', async () => {
    const editor = await openDatePicker();
    await editor.press('Previous year');
    await editor.press('Next month');
    await editor.press('Next month');
    await editor.press('Tuesday, 3 March 2026');
    await editor.save();
    expect(editor.listHabits()).toMatchObject([{ startDate: '2026-03-03' }]);
  });

  test('a date after today cannot be chosen', async () => {
    await openDatePicker();
    expect(screen.getByRole('button', { name: 'Friday, 15 January 2027' })).toBeDisabled();
  });

  test('the calendar follows the week start', async () => {
    await openDatePicker({ weekStart: 'saturday' });
    const secondWeek = within(screen.getAllByTestId('calendar-week')[1]);
    expect(secondWeek.getAllByRole('button')[0]).toHaveAccessibleName('Saturday, 2 January 2027');
  });
});

describe('validation', () => {
  test('a missing name is rejected', async () => {
    const editor = await openEditor();
    await editor.save();
    expect(screen.getByText('Give your habit a name.')).toBeOnTheScreen();
    expect(editor.listHabits()).toEqual([]);
  });

  test('a missing name is no error while other fields are edited', async () => {
    const editor = await openEditor();
    await editor.choose('Count');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['Name', 'a'.repeat(41), 'Use at most 40 characters.'],
    ['Unit', 'a'.repeat(21), 'Use at most 20 characters.'],
    ['Target', '1000', 'Enter a number from 1 to 999.'],
    ['Target', '0', 'Enter a number from 1 to 999.'],
    ['Target', '', 'Enter a number from 1 to 999.'],
  ])('%s "%s" shows its error while typing', async (label, text, expectedError) => {
    const editor = await openEditor({ draft: WATER });
    await editor.enterText(label, text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('an error disappears once the field is valid', async () => {
    const editor = await openEditor();
    await editor.save();
    await editor.enterText('Name', '💧'.repeat(40));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the last weekday cannot be left out', async () => {
    const editor = await openEditor({ draft: { scheduleType: 'weekdays', weekdays: [1] } });
    await editor.toggle('Monday');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  test('saving with an invalid target scrolls to the goal', async () => {
    const editor = await openEditor({ draft: { ...WATER, target: 1000 } });
    fireEvent(screen.getByTestId('goal-fields'), 'layout', { nativeEvent: { layout: { y: 300 } } });
    await editor.save();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300, animated: true });
  });

  test('a rescue step above the target opens its section on saving', async () => {
    const editor = await openEditor({ draft: { ...WATER, rescueTarget: 6 } });
    await editor.enterText('Target', '5');
    await editor.save();
    expect(screen.getByText('Enter a number from 1 to 5.')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('weekdays follow the week start', async () => {
    await openEditor({ draft: { scheduleType: 'weekdays' }, settings: { weekStart: 'sunday' } });
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
  });

  test("a quit habit's target reads as a limit", async () => {
    await openEditor({ draft: { mode: 'quit', goalType: 'count', target: 3 } });
    expect(screen.getByText('Stay under 3')).toBeOnTheScreen();
  });

  test("a quit habit's weekly count reads as clean days", async () => {
    await openEditor({ draft: { mode: 'quit', scheduleType: 'perWeek', perWeek: 5 } });
    expect(screen.getByText('At least 5 clean days a week')).toBeOnTheScreen();
  });

  test('weekdays wrap after four tiles on a 320 dp screen', async () => {
    await openEditor({ draft: { scheduleType: 'weekdays' } });
    const [firstRow] = screen.getByLabelText('Weekdays').children;
    expect(within(firstRow).getAllByRole('checkbox')).toHaveLength(4);
  });

  test('minutes step to the next multiple of five', async () => {
    const editor = await openEditor({ draft: { goalType: 'minutes', target: 12 } });
    await editor.press('Increase: Target');
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('15');
  });

  test('the rescue step starts at half the target', async () => {
    const editor = await openEditor({ draft: WATER });
    await editor.press('Rescue step, start date');
    expect(screen.getByLabelText('Rescue step')).toHaveDisplayValue('4');
  });

  test('the rescue switch of a once-a-day habit sets the step to 1', async () => {
    const editor = await openEditor({ draft: { name: 'Stretch' } });
    await editor.press('Rescue step, start date');
    await editor.setSwitch('Rescue step', true);
    await editor.save();
    expect(editor.listHabits()).toMatchObject([{ rescueTarget: 1 }]);
  });

  test('a new habit suggests a colour that no habit has', async () => {
    const app = await renderApp({ habits: [buildHabit({ colour: SWATCHES.sky })] });
    await app.navigate('HabitEditor', {});
    expect(screen.getByRole('radio', { name: 'Violet' })).toBeChecked();
  });
});
