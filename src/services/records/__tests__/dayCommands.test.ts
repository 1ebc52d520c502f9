import { range } from 'es-toolkit';

import { buildDraft, buildHabit, TODAY } from '../../../../test/support/builders';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { toDayIndex } from '../../../domain/calendar';
import { deriveId } from '../../../domain/derivedIds';
import { applyExternalCheckIn, decideRescue, editEntry, saveNote } from '../dayCommands';
import { createHabit } from '../habitCommands';
import { loadNotes } from '../queries';

const today = toDayIndex(TODAY);
let services: Awaited<ReturnType<typeof createCoreServices>>;
let habitId: string;

beforeEach(async () => {
  services = await createCoreServices();
  const draft = buildDraft({ goalType: 'count', target: 8 });
  habitId = await services.records.execute(createHabit(draft, []));
});

const tapHabit = () => services.records.execute(editEntry(habitId, { type: 'tap' }));
const setValue = (value: number) =>
  services.records.execute(editEntry(habitId, { type: 'setValue', value }));
const listEntries = () => services.records.read(({ entries }) => entries.listAll());

describe('editEntry', () => {
  it('counts eight concurrent taps as 8', async () => {
    await Promise.all(range(8).map(tapHabit));
    expect(await listEntries()).toMatchObject([{ date: TODAY, value: 8 }]);
    expect(services.getSummary(habitId).streaks.current).toBe(1);
  });

  it('keeps the id of the entry that it changes', async () => {
    await tapHabit();
    const [entry] = await listEntries();
    await tapHabit();
    expect(await listEntries()).toMatchObject([{ id: entry?.id, value: 2 }]);
  });

  it('advances updatedAt by 1 ms when the clock was set back', async () => {
    await tapHabit();
    services.clock.setNow(`${TODAY}T08:00:00.000Z`);
    await tapHabit();
    expect(await listEntries()).toMatchObject([{ updatedAt: `${TODAY}T12:00:00.001Z` }]);
  });

  it('writes nothing when the day stays as it is', async () => {
    await setValue(0);
    expect(await listEntries()).toEqual([]);
  });

  it.each([1.5, NaN])('rejects the value %p and keeps the stored one', async (value) => {
    await setValue(3);
    await expect(setValue(value)).rejects.toThrow('expected an integer from 0 to 99999');
    expect(await listEntries()).toMatchObject([{ value: 3 }]);
  });

  it('rejects a habit that is not stored', async () => {
    const command = editEntry(buildHabit().id, { type: 'tap' });
    await expect(services.records.execute(command)).rejects.toThrow('No habit is stored');
  });
});

describe('applyExternalCheckIn', () => {
  const deliverCheckIn = (id: string, targetHabitId = habitId) =>
    services.records.execute(
      applyExternalCheckIn({ id, habitId: targetHabitId, day: today - 1, increment: 2 }),
    );

  it('applies each id exactly once, on its own day', async () => {
    await Promise.all([deliverCheckIn('a'), deliverCheckIn('a'), deliverCheckIn('b')]);
    expect(await listEntries()).toMatchObject([{ date: '2027-01-13', value: 4 }]);
  });

  it('remembers an applied id across a restart', async () => {
    await deliverCheckIn('a');
    services = await createCoreServices({ sqlite: services.sqlite });
    await deliverCheckIn('a');
    expect(await listEntries()).toMatchObject([{ value: 2 }]);
  });

  it('applies a check-in again after its write failed', async () => {
    services.sqlite.exec(
      "CREATE TRIGGER fail BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await expect(deliverCheckIn('a')).rejects.toThrow('disk full');
    services.sqlite.exec('DROP TRIGGER fail');
    await deliverCheckIn('a');
    expect(await listEntries()).toMatchObject([{ value: 2 }]);
  });

  it('drops a check-in for a habit that is not stored', async () => {
    await deliverCheckIn('a', buildHabit().id);
    expect(await listEntries()).toEqual([]);
  });

  it('follows a habit that moved to a new id after a cloud purge', async () => {
    const movedHabit = buildHabit({ id: deriveId(habitId) });
    await services.records.execute(async (transaction) => {
      await transaction.repositories.deletions.addCloudPurgedId(habitId);
      await transaction.saveEdits('habits', [movedHabit]);
    });
    await deliverCheckIn('a');
    expect(await listEntries()).toMatchObject([{ habitId: movedHabit.id }]);
  });
});

describe('decideRescue', () => {
  it('marks the entry at once when the rescue target is already reached', async () => {
    await setValue(4);
    await services.records.execute(decideRescue(habitId, 'accepted'));
    expect(await listEntries()).toMatchObject([{ value: 4, rescued: true }]);
  });

  it('marks the entry when the rescue target is reached after a restart', async () => {
    await services.records.execute(decideRescue(habitId, 'accepted'));
    services = await createCoreServices({ sqlite: services.sqlite });
    await setValue(4);
    expect(await listEntries()).toMatchObject([{ rescued: true }]);
  });

  it('leaves the entry unmarked after a dismissal', async () => {
    await services.records.execute(decideRescue(habitId, 'dismissed'));
    await setValue(4);
    expect(await listEntries()).toMatchObject([{ rescued: false }]);
  });
});

describe('saveNote', () => {
  const writeNote = (text: string) => services.records.execute(saveNote(habitId, today, text));
  const readNotes = () => services.records.read((repositories) => loadNotes(repositories, habitId));

  it('saves trimmed text', async () => {
    await writeNote('  Felt good \n');
    expect(await readNotes()).toEqual(new Map([[today, 'Felt good']]));
  });

  it('stores a cleared note as empty text, which loadNotes omits', async () => {
    await writeNote('Felt good');
    await writeNote(' ');
    expect(await services.records.read(({ notes }) => notes.listAll())).toMatchObject([
      { text: '' },
    ]);
    expect(await readNotes()).toEqual(new Map());
  });

  it('rejects more than 1,000 code points and keeps the stored note', async () => {
    await writeNote('🙂'.repeat(1000));
    await expect(writeNote('a'.repeat(1001))).rejects.toThrow('0 to 1000 characters');
    expect((await readNotes()).get(today)).toBe('🙂'.repeat(1000));
  });
});
