import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { buildEntries, buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import * as cardModule from '../../../shared/components/Card';

jest.mock('expo-haptics');

const water = buildHabit({ name: 'Water', goalType: 'count', target: 8, unit: 'glasses' });
const read = buildHabit({ name: 'Read', goalType: 'minutes', target: 30, sortOrder: 1 });
const meditate = buildHabit({ name: 'Meditate', sortOrder: 2 });
const smoking = buildHabit({ name: 'No smoking', mode: 'quit', startDate: '2027-01-10' });

const getButton = (name) => screen.getByRole('button', { name });

test('a tap adds five minutes to a minutes habit', async () => {
  const { user } = await renderApp({ habits: [read] });
  await user.press(getButton('Add 5 minutes to Read'));
  expect(screen.getByText('5/30 min')).toBeOnTheScreen();
});

test('a second tap unchecks a once-a-day build habit', async () => {
  const { user } = await renderApp({ habits: [meditate] });
  await user.press(getButton('Mark Meditate done'));
  await user.press(getButton('Uncheck Meditate'));
  expect(screen.getByText('Once today')).toBeOnTheScreen();
});

test('a second tap never takes back a slip', async () => {
  const { user } = await renderApp({ habits: [smoking] });
  await user.press(screen.getByText('Slipped'));
  await user.press(screen.getByText('Slipped'));
  expect(getButton('No smoking, Slipped today, Streak: 4 days')).toBeOnTheScreen();
});

test('Undo takes back a slip', async () => {
  const { user } = await renderApp({ habits: [smoking] });
  await user.press(screen.getByText('Slipped'));
  await user.press(screen.getByText('Undo'));
  expect(getButton('No smoking, On track, Streak: 5 days')).toBeOnTheScreen();
});

test('Undo takes back only the last tap', async () => {
  const { user } = await renderApp({ habits: [water] });
  await user.press(getButton('Add 1 to Water'));
  await user.press(getButton('Add 1 to Water'));
  await user.press(screen.getByText('Undo'));
  expect(screen.getByText('1/8 glasses')).toBeOnTheScreen();
});

test('Undo goes away after five seconds', async () => {
  const { user } = await renderApp({ habits: [water] });
  await user.press(getButton('Add 1 to Water'));
  await advanceTime(5000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo stays longer while a screen reader is on', async () => {
  const { user } = await renderApp({ habits: [water] });
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await user.press(getButton('Add 1 to Water'));
  await advanceTime(20_000);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('VoiceOver is told the new progress and where Undo is', async () => {
  const { user } = await renderApp({ habits: [water] });
  await user.press(getButton('Add 1 to Water'));
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Water: 1/8 glasses. Undo is at the bottom of the screen.',
    { queue: true },
  );
});

test('a long press opens the exact-value entry', async () => {
  const { user, navigationRef } = await renderApp({ habits: [water] });
  await user.longPress(getButton('Add 1 to Water'));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'DaySheet',
    params: { habitId: water.id, focusValue: true },
  });
});

test('the tap that meets the goal gives a success haptic', async () => {
  const { user } = await renderApp({
    habits: [water],
    entries: [buildEntry(water, TODAY, { value: 7 })],
  });
  await user.press(getButton('Add 1 to Water'));
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('the ring counts the habits that are met', async () => {
  const { user } = await renderApp({ habits: [water, meditate, smoking] });
  await user.press(getButton('Mark Meditate done'));
  expect(screen.getByLabelText('2 of 3 done')).toBeOnTheScreen();
});

test('a check-in is still there after a restart', async () => {
  const { user, restart } = await renderApp({ habits: [water] });
  await user.press(getButton('Add 1 to Water'));
  await restart();
  expect(screen.getByText('1/8 glasses')).toBeOnTheScreen();
});

test('a failed write shows a message and leaves the card as stored', async () => {
  const { user, device } = await renderApp({ habits: [water] });
  device.database.exec('PRAGMA query_only = ON');
  await user.press(getButton('Add 1 to Water'));
  expect(screen.getByText("That couldn't be saved. Please try again.")).toBeOnTheScreen();
  expect(screen.getByText('0/8 glasses')).toBeOnTheScreen();
});

test('a check-in renders its own card and no other', async () => {
  const renderCard = jest.spyOn(cardModule, 'Card');
  const { user } = await renderApp({ habits: [water, read, meditate] });
  renderCard.mockClear();
  await user.press(getButton('Mark Meditate done'));
  expect(renderCard).toHaveBeenCalledTimes(1);
});

describe('the day', () => {
  const habit = buildHabit({ startDate: '2027-01-10' });
  const entries = buildEntries(habit, '2027-01-10', TODAY);
  const listStoredDates = async (services) =>
    (await services.records.read((stored) => stored.entries.listAll())).map((entry) => entry.date);

  test('a tap after a night in the background records the new day', async () => {
    const { user, device, services } = await renderApp({
      habits: [habit],
      localTime: `${TODAY}T23:59`,
    });
    act(() => device.lifecycle.setStatus('background'));
    device.clock.setLocalTime('2027-01-15T07:00');
    await user.press(getButton('Mark Meditate done'));
    expect(await listStoredDates(services)).toEqual(['2027-01-15']);
  });

  test('Today rolls over when left open at midnight', async () => {
    await renderApp({ habits: [habit], entries, localTime: `${TODAY}T23:59` });
    await advanceTime(60_000);
    expect(screen.getByText('Friday, 15 January')).toBeOnTheScreen();
    expect(getButton('Meditate, Once today, Streak: 5 days')).toBeOnTheScreen();
  });

  test('a tap at 01:00 belongs to the day before when the day starts at 04:00', async () => {
    const { user, services } = await renderApp({
      habits: [habit],
      localTime: '2027-01-15T01:00',
      settings: { dayStartHour: 4 },
    });
    await user.press(getButton('Mark Meditate done'));
    expect(await listStoredDates(services)).toEqual([TODAY]);
  });

  test('the streak holds after flying from London to Los Angeles', async () => {
    const { device } = await renderApp({ habits: [habit], entries, localTime: `${TODAY}T20:00` });
    device.clock.setTimeZone('America/Los_Angeles');
    await advanceTime(60_000);
    expect(getButton('Meditate, Done, Streak: 5 days')).toBeOnTheScreen();
  });

  test('a tap after stepping back records yesterday', async () => {
    const { user, services } = await renderApp({ habits: [habit] });
    await user.press(getButton('Previous day'));
    await user.press(getButton('Mark Meditate done'));
    expect(await listStoredDates(services)).toEqual(['2027-01-13']);
  });

  test('returning to the app shows today again', async () => {
    const { user, device } = await renderApp({ habits: [habit] });
    await user.press(getButton('Previous day'));
    act(() => device.lifecycle.setStatus('background'));
    act(() => device.lifecycle.setStatus('active'));
    expect(screen.getByText('Thursday, 14 January')).toBeOnTheScreen();
  });
});
