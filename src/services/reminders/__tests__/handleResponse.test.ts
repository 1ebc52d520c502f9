import { createRemindersFixture } from './remindersFixture';

async function createNotifiedFixture(options?) {
  const fixture = await createRemindersFixture(options);
  await fixture.reminders.reconcile();
  const listEntries = () =>
    fixture.records.read(({ entries }) => entries.listByHabit(fixture.habitId));
  return { ...fixture, listEntries, notification: fixture.notifier.getScheduled()[0] };
}

test('the tap that launches the app leads to its habit', async () => {
  const { reminders, notifier, notification, habitId } = await createNotifiedFixture();
  notifier.respond({ action: 'open', notification });
  const stopWatching = reminders.watch();
  stopWatching();
  expect(reminders.state.getState().destination).toEqual({ habitId });
});

test('a tap records nothing', async () => {
  const { reminders, notification, listEntries } = await createNotifiedFixture();
  await reminders.handleResponse({ action: 'open', notification });
  expect(await listEntries()).toEqual([]);
});

test('an action that is delivered twice is recorded once', async () => {
  const { reminders, notification, listEntries } = await createNotifiedFixture();
  const response = { action: 'checkIn', notification };
  await Promise.all([reminders.handleResponse(response), reminders.handleResponse(response)]);
  expect(await listEntries()).toMatchObject([{ value: 1 }]);
});

test("an action on the next day is recorded for the notification's own date", async () => {
  const { reminders, notification, clock, listEntries } = await createNotifiedFixture();
  clock.setNow('2027-01-15T07:00Z');
  await reminders.handleResponse({ action: 'checkIn', notification });
  expect(await listEntries()).toMatchObject([{ date: '2027-01-14', value: 1 }]);
});

test('the action of a minutes habit adds 5 minutes', async () => {
  const { reminders, notification, listEntries } = await createNotifiedFixture();
  const checkIn = { ...notification.checkIn, goalType: 'minutes' };
  await reminders.handleResponse({ action: 'checkIn', notification: { ...notification, checkIn } });
  expect(await listEntries()).toMatchObject([{ value: 5 }]);
});

test('an action on Android dismisses the notification and opens nothing', async () => {
  const { reminders, notifier, notification } = await createNotifiedFixture({
    platform: 'android',
  });
  await reminders.handleResponse({ action: 'checkIn', notification });
  expect(notifier.calls.at(-1)).toEqual({ method: 'dismiss', notificationId: notification.id });
  expect(reminders.state.getState().destination).toBeNull();
});
