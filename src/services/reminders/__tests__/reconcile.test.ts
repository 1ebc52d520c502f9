import { delay } from 'es-toolkit';

import { buildEntry, TODAY } from '../../../../test/support/builders';
import { archiveHabit } from '../../../domain/pauses';
import { editEntry } from '../../records/dayCommands';
import { changeHabits, deleteHabit } from '../../records/habitCommands';
import { createRemindersService } from '../remindersService';
import { createRemindersFixture } from './remindersFixture';

const TODAY_ID = '2027-01-14T15:00_reminder';
const LATER_TIMESTAMP = '2027-01-14T09:00:00.000Z';
const MEET_GOAL = { type: 'setValue', value: 8 };

async function createReconciledFixture(options?) {
  const fixture = await createRemindersFixture(options);
  await fixture.reminders.reconcile();
  fixture.notifier.calls.length = 0;
  return fixture;
}

function listIds(notifier) {
  return notifier.getScheduled().map(({ id }) => id);
}

test.each(['ios', 'android'])('reconciling twice changes nothing on %s', async (platform) => {
  const { reminders, notifier } = await createReconciledFixture({ platform });
  await reminders.reconcile();
  expect(notifier.getScheduled()).toHaveLength(31);
  expect(notifier.calls).toEqual([]);
});

test("meeting the goal cancels only today's notification", async () => {
  const { reminders, notifier, records, habitId } = await createReconciledFixture();
  await records.execute(editEntry(habitId, MEET_GOAL));
  await reminders.reconcile();
  expect(notifier.calls).toEqual([{ method: 'cancel', notificationId: TODAY_ID }]);
});

test.each([
  ['archived', (habitId) => changeHabits([habitId], archiveHabit)],
  ['deleted', deleteHabit],
])('nothing fires for a habit that was %s', async (_, createCommand) => {
  const { reminders, notifier, records, habitId } = await createReconciledFixture();
  await records.execute(createCommand(habitId));
  await reminders.reconcile();
  expect(notifier.getScheduled()).toEqual([]);
});

test.each([
  ['archived', { archived: true }],
  ['deleted', { deletedAt: LATER_TIMESTAMP }],
])('nothing fires for a habit that another device %s', async (_, fields) => {
  const { reminders, notifier, records, habits } = await createReconciledFixture();
  const pulled = {
    ...habits.state.getState().summaries[0].habit,
    ...fields,
    updatedAt: LATER_TIMESTAMP,
  };
  await records.execute((transaction) => transaction.mergePulled('habits', [pulled]));
  await reminders.reconcile();
  expect(notifier.getScheduled()).toEqual([]);
});

test('nothing fires today for a habit that was done on another device', async () => {
  const { reminders, notifier, records, habits } = await createReconciledFixture();
  const entry = buildEntry(habits.state.getState().summaries[0].habit, TODAY);
  await records.execute((transaction) => transaction.mergePulled('entries', [entry]));
  await reminders.reconcile();
  expect(listIds(notifier)[0]).toBe('2027-01-15T15:00_reminder');
});

test('15:00 stays local 15:00 after a change of zone', async () => {
  const { reminders, notifier, clock } = await createReconciledFixture();
  clock.setTimeZone('America/New_York');
  await reminders.reconcile();
  expect(notifier.getScheduled()[0]).toMatchObject({
    id: TODAY_ID,
    instant: Date.parse('2027-01-14T15:00-05:00'),
  });
});

test('turning on the app lock removes habit names from pending notifications', async () => {
  const { reminders, notifier, settings } = await createReconciledFixture();
  await settings.update((stored) => ({ ...stored, isAppLockEnabled: true }));
  await reminders.reconcile();
  expect(notifier.getScheduled()[0].title).toBe('A habit for today');
  expect(JSON.stringify(notifier.getScheduled())).not.toContain('Water');
});

describe('entitlement', () => {
  test('losing it cancels everything', async () => {
    const { reminders, notifier, entitlement } = await createReconciledFixture();
    entitlement.state.setState({ isEntitled: false });
    await reminders.reconcile();
    expect(notifier.getScheduled()).toEqual([]);
  });

  test('a cancelled subscription has reminders until it expires', async () => {
    const { reminders, notifier, entitlement } = await createReconciledFixture();
    entitlement.state.setState({ hasRenewingSubscription: false });
    await reminders.reconcile();
    expect(listIds(notifier)).toEqual([TODAY_ID, '2027-01-15T15:00_reminder']);
  });
});

describe('on Android', () => {
  const options = { platform: 'android', exactAlarmStatus: 'denied' };

  test('a notification that is late but still needed stays pending', async () => {
    const { reminders, notifier, clock } = await createReconciledFixture(options);
    clock.setNow('2027-01-14T15:20Z');
    await reminders.reconcile();
    expect(listIds(notifier)[0]).toBe(TODAY_ID);
  });

  test('a notification that was delivered is not scheduled again', async () => {
    const { reminders, notifier, clock } = await createReconciledFixture(options);
    clock.setNow('2027-01-14T15:20Z');
    await notifier.cancel(TODAY_ID);
    await reminders.reconcile();
    expect(listIds(notifier)[0]).toBe('2027-01-15T15:00_reminder');
  });

  test('granting exact alarms schedules everything again', async () => {
    const { reminders, notifier } = await createReconciledFixture(options);
    notifier.state.setState({ exactAlarmStatus: 'granted' });
    await reminders.reconcile();
    expect(notifier.calls).toHaveLength(31);
  });

  test('a new process schedules everything again, in case of a force stop', async () => {
    const fixture = await createReconciledFixture(options);
    await createRemindersService(fixture).reconcile();
    expect(fixture.notifier.calls.filter(({ method }) => method === 'schedule')).toHaveLength(31);
  });
});

describe('while watching', () => {
  async function createWatchingFixture(options?) {
    const fixture = await createRemindersFixture(options);
    const stopWatching = fixture.reminders.watch();
    await delay(0);
    return { ...fixture, stopWatching };
  }

  test('a permission granted in system settings schedules on return', async () => {
    const { notifier, lifecycle, stopWatching } = await createWatchingFixture({
      permissionStatus: 'denied',
    });
    notifier.state.setState({ permissionStatus: 'granted' });
    lifecycle.setStatus('active');
    await delay(0);
    stopWatching();
    expect(listIds(notifier)[0]).toBe(TODAY_ID);
  });

  test('a check-in is applied at once when the app leaves the foreground', async () => {
    const { notifier, lifecycle, records, habitId, stopWatching } = await createWatchingFixture();
    await records.execute(editEntry(habitId, MEET_GOAL));
    lifecycle.setStatus('background');
    await delay(0);
    stopWatching();
    expect(listIds(notifier)[0]).toBe('2027-01-15T15:00_reminder');
  });

  test('a change that is saved in the background is applied without a timer', async () => {
    const { notifier, lifecycle, records, habitId, stopWatching } = await createWatchingFixture();
    lifecycle.setStatus('background');
    await records.execute(editEntry(habitId, MEET_GOAL));
    await delay(0);
    stopWatching();
    expect(listIds(notifier)[0]).toBe('2027-01-15T15:00_reminder');
  });

  test('a failure is reported, and the next run repairs the schedule', async () => {
    const { reminders, notifier, reportError } = await createRemindersFixture();
    const error = new Error('The alarm limit is reached');
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(error);
    const stopWatching = reminders.watch();
    await delay(0);
    stopWatching();
    await reminders.reconcile();
    expect(reportError).toHaveBeenCalledWith(error);
    expect(notifier.getScheduled()).toHaveLength(31);
  });
});
