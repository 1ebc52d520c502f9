import { fireEvent, screen } from '@testing-library/react-native';

import { buildHabit, buildReminder } from '../../../../test/support/builders';
import { openEditor } from './editorDriver';

function openWithReminders(times, options = {}) {
  const habit = buildHabit();
  const reminders = times.map((time) => buildReminder(habit, time));
  return openEditor({ habits: [habit], reminders, ...options });
}

const TWELVE_HOUR_OPTIONS = {
  dependencies: {
    getDeviceLocale: () => ({ languageTags: ['en-US'], uses24HourClock: false, firstWeekday: 0 }),
  },
};

function typeTime(hours, minutes) {
  fireEvent.changeText(screen.getByLabelText('Hour'), String(hours));
  fireEvent.changeText(screen.getByLabelText('Minute'), String(minutes));
}

async function pickTime(editor, hours, minutes) {
  typeTime(hours, minutes);
  await editor.press('Done');
}

function listPermissionRequests({ device }) {
  return device.notifier.calls.filter(({ method }) => method === 'requestPermission');
}

test('an added time is stored in order', async () => {
  const editor = await openWithReminders(['14:30']);
  await editor.press('Add time');
  await pickTime(editor, 7, 5);
  await editor.save();
  expect(editor.listReminderTimes()).toEqual(['07:05', '14:30']);
});

test('a tapped time is replaced', async () => {
  const editor = await openWithReminders(['14:30']);
  await editor.press('Change the reminder at 14:30');
  await pickTime(editor, 15, 0);
  await editor.save();
  expect(editor.listReminderTimes()).toEqual(['15:00']);
});

test('a removed time is gone after saving', async () => {
  const editor = await openWithReminders(['09:00', '14:30']);
  await editor.press('Remove the reminder at 09:00');
  await editor.save();
  expect(editor.listReminderTimes()).toEqual(['14:30']);
});

test('a time that the habit already has is listed once', async () => {
  const editor = await openWithReminders(['14:30']);
  await editor.press('Add time');
  await pickTime(editor, 14, 30);
  expect(screen.getAllByText('14:30')).toHaveLength(1);
});

test('a typed hour 24 is midnight', async () => {
  const editor = await openWithReminders([]);
  await editor.press('Add time');
  await pickTime(editor, 24, 15);
  expect(screen.getByText('00:15')).toBeOnTheScreen();
});

test('an out-of-range hour keeps the picker open with an error', async () => {
  const editor = await openWithReminders([]);
  await editor.press('Add time');
  await pickTime(editor, 25, 0);
  expect(screen.getByText('Enter an hour from 0 to 23.')).toBeOnTheScreen();
});

test('the step buttons change the time', async () => {
  const editor = await openWithReminders(['14:30']);
  await editor.press('Change the reminder at 14:30');
  await editor.press('Increase: Hour');
  await editor.press('Decrease: Minute');
  await editor.press('Done');
  expect(screen.getByText('15:25')).toBeOnTheScreen();
});

test('a sixth time cannot be added', async () => {
  await openWithReminders(['01:00', '02:00', '03:00', '04:00', '05:00']);
  expect(screen.queryByRole('button', { name: 'Add time' })).toBeNull();
});

test('six times that sync has merged must be reduced before saving', async () => {
  const editor = await openWithReminders(['01:00', '02:00', '03:00', '04:00', '05:00', '06:00']);
  await editor.save();
  expect(screen.getByText('Keep at most 5 reminders.')).toBeOnTheScreen();
});

describe('with a 12-hour clock', () => {
  test('a typed hour stays in the afternoon', async () => {
    const editor = await openWithReminders(['14:30'], TWELVE_HOUR_OPTIONS);
    await editor.press('Change the reminder at 2:30 PM');
    await pickTime(editor, 4, 15);
    expect(screen.getByText('4:15 PM')).toBeOnTheScreen();
  });

  test('a typed 12 beside AM is midnight', async () => {
    const editor = await openWithReminders([], TWELVE_HOUR_OPTIONS);
    await editor.press('Add time');
    await pickTime(editor, 12, 30);
    expect(screen.getByText('12:30 AM')).toBeOnTheScreen();
  });

  test('a typed 12 followed by PM is noon', async () => {
    const editor = await openWithReminders([], TWELVE_HOUR_OPTIONS);
    await editor.press('Add time');
    typeTime(12, 30);
    await editor.user.press(screen.getByText('PM'));
    await editor.press('Done');
    expect(screen.getByText('12:30 PM')).toBeOnTheScreen();
  });
});

test('permission is not asked before a reminder is added', async () => {
  const editor = await openWithReminders([]);
  expect(listPermissionRequests(editor)).toEqual([]);
});

test('reminders from another device offer to turn notifications on', async () => {
  const editor = await openWithReminders(['14:30']);
  await editor.press('Turn on');
  expect(listPermissionRequests(editor)).toHaveLength(1);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});
