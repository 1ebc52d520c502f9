import { buildDraft, TODAY } from '../../../../test/support/builders';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { toDayIndex } from '../../../domain/calendar';
import { editEntry } from '../dayCommands';
import { createHabit, deleteHabit, editHabit, reorderHabits, restoreHabit } from '../habitCommands';
import { listDeletedHabits } from '../queries';

const draft = buildDraft({ name: 'Water', goalType: 'count', target: 8 });
let services: Awaited<ReturnType<typeof createCoreServices>>;
let habitId: string;

beforeEach(async () => {
  services = await createCoreServices();
  habitId = await services.records.execute(createHabit(draft, ['20:00', '08:00']));
});

const listNames = () => services.habits.state.getState().summaries.map(({ habit }) => habit.name);
const getReminderTimes = () => services.habits.state.getState().reminderTimesByHabitId.get(habitId);
const setValue = (value: number, date: string) =>
  services.records.execute(editEntry(habitId, { type: 'setValue', value }, toDayIndex(date)));

function saveHabit(changes = {}, reminderTimes = ['08:00', '20:00']) {
  const edit = { draft: { ...draft, ...changes }, reminderTimes, applyToPastDays: false };
  return services.records.execute(editHabit(habitId, edit));
}

describe('createHabit', () => {
  it('adds the habit at the end', async () => {
    await services.records.execute(createHabit(buildDraft({ name: ' Read ' }), []));
    expect(listNames()).toEqual(['Water', 'Read']);
  });

  it.each([
    ['a sixth reminder', ['01:00', '02:00', '03:00', '04:00', '05:00', '06:00'], 'the limit is 5'],
    ['an invalid time', ['25:00'], 'expected a time as HH:mm'],
  ])('stores no habit when it has %s', async (_, reminderTimes, expectedMessage) => {
    const result = services.records.execute(createHabit(draft, reminderTimes));
    await expect(result).rejects.toThrow(expectedMessage);
    expect(await services.records.read(({ habits }) => habits.listAll())).toHaveLength(1);
  });
});

describe('editHabit', () => {
  it('keeps past days met when the target is raised', async () => {
    await setValue(8, '2027-01-13');
    await saveHabit({ target: 10 });
    expect(services.getSummary(habitId).streaks.current).toBe(1);
  });

  it('saves nothing when nothing changed', async () => {
    const listener = jest.fn();
    services.records.subscribe(listener);
    await saveHabit();
    expect(listener).not.toHaveBeenCalled();
  });

  it('replaces reminder times, and leaves a tombstone for sync', async () => {
    await saveHabit({}, ['09:00', '08:00', '09:00']);
    const reminders = await services.records.read(({ reminders }) => reminders.listAll());
    expect(getReminderTimes()).toEqual(['08:00', '09:00']);
    expect(reminders.filter(({ deletedAt }) => deletedAt)).toMatchObject([{ time: '20:00' }]);
  });
});

describe('deleteHabit', () => {
  const listPurgeTimes = async () =>
    (await services.records.read(listDeletedHabits)).map(({ purgeAt }) => new Date(purgeAt));

  it('hides the habit and schedules its purge in 30 days', async () => {
    await services.records.execute(deleteHabit(habitId));
    expect(listNames()).toEqual([]);
    expect(await listPurgeTimes()).toEqual([new Date('2027-02-13T12:00Z')]);
  });

  it('keeps the purge time when the habit is already deleted', async () => {
    await services.records.execute(deleteHabit(habitId));
    services.clock.setNow('2027-01-20T12:00Z');
    await services.records.execute(deleteHabit(habitId));
    expect(await listPurgeTimes()).toEqual([new Date('2027-02-13T12:00Z')]);
  });

  it('is reverted whole by restoreHabit, after a restart too', async () => {
    await setValue(8, TODAY);
    await services.records.execute(deleteHabit(habitId));
    services = await createCoreServices({ sqlite: services.sqlite });
    await services.records.execute(restoreHabit(habitId));
    expect(services.getSummary(habitId).streaks.current).toBe(1);
    expect(getReminderTimes()).toEqual(['08:00', '20:00']);
    expect(await listPurgeTimes()).toEqual([]);
  });
});

it('reorders habits', async () => {
  const otherId = await services.records.execute(createHabit(buildDraft({ name: 'Read' }), []));
  await services.records.execute(reorderHabits([otherId, habitId]));
  expect(listNames()).toEqual(['Read', 'Water']);
});
