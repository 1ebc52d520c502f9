import { buildEntries, buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import {
  buildSnapshot,
  getContent,
  getFirstHabitDay,
  LIFETIME_STATE,
  WATER,
} from '../../../../test/widgets/snapshotBuilders';
import { toDayIndex } from '../../../domain/calendar';
import { Square } from '../../../domain/squares';
import { resolveWidgetContent } from '../widgetContent';
import { DayStatus } from '../widgetContract';

describe('range', () => {
  it('covers the next 60 days and no more', () => {
    const snapshot = buildSnapshot([buildHabit()]);
    const lastDay = toDayIndex(TODAY) + 60;
    expect(resolveWidgetContent(snapshot, [], lastDay)).not.toBeNull();
    expect(resolveWidgetContent(snapshot, [], lastDay + 1)).toBeNull();
  });

  it.each([
    ['monday', '2026-12-14', 32],
    ['sunday', '2026-12-13', 33],
    ['saturday', '2026-12-12', 34],
  ] as const)('starts the grid four weeks before this %s', (weekStart, firstDate, squareCount) => {
    const snapshot = buildSnapshot([buildHabit()], { settings: { weekStart } });
    expect(snapshot.firstDate).toBe(firstDate);
    expect(getFirstHabitDay(snapshot).squares).toHaveLength(squareCount);
  });

  it('passes on the hour at which the day starts', () => {
    expect(buildSnapshot([], { settings: { dayStartHour: 4 } }).dayStartHour).toBe(4);
  });
});

describe('habits', () => {
  it('leaves out archived habits', () => {
    const habits = [buildHabit({ name: 'Old', archived: true }), buildHabit({ name: 'New' })];
    expect(buildSnapshot(habits).habits.map(({ name }) => name)).toEqual(['New']);
  });

  it('marks the future days of a weekday schedule as due or rest', () => {
    const snapshot = buildSnapshot([buildHabit({ scheduleType: 'weekdays', weekdays: [5] })]);
    expect(getFirstHabitDay(snapshot, [], '2027-01-15').status).toBe(DayStatus.Due);
    expect(getFirstHabitDay(snapshot, [], '2027-01-16').status).toBe(DayStatus.Rest);
  });

  it('makes a habit due again on the day after its pause ends', () => {
    const pauses = [{ startDate: TODAY, endDate: '2027-01-20' }];
    const snapshot = buildSnapshot([buildHabit({ pauses })]);
    expect(getFirstHabitDay(snapshot, [], '2027-01-20').status).toBe(DayStatus.Paused);
    expect(getFirstHabitDay(snapshot, [], '2027-01-21').status).toBe(DayStatus.Due);
  });

  it('shades a past day by the target that was in force on it', () => {
    const pastGoal = { ...WATER, scheduleType: 'daily' as const, weekdays: [], perWeek: 3 };
    const goalHistory = [{ ...pastGoal, endDate: '2027-01-13' }];
    const habit = buildHabit({ ...WATER, target: 10, startDate: '2027-01-13', goalHistory });
    const entries = ['2027-01-13', TODAY].map((date) => buildEntry(habit, date, { value: 8 }));
    const { squares } = getFirstHabitDay(buildSnapshot([habit], { entries }));
    expect(squares.slice(-2)).toEqual([Square.Level4, Square.Level3]);
  });

  it('marks no day of the current week as missed for a per-week habit', () => {
    const habit = buildHabit({ scheduleType: 'perWeek', perWeek: 6, startDate: '2027-01-11' });
    expect(getFirstHabitDay(buildSnapshot([habit])).squares).not.toContain(Square.Missed);
  });

  it('meets today at the rescue target once a rescue is accepted', () => {
    const habit = buildHabit(WATER);
    const snapshot = buildSnapshot([habit], { rescueDecisions: [[habit.id, 'accepted']] });
    expect(getFirstHabitDay(snapshot).threshold).toBe(4);
    expect(getFirstHabitDay(snapshot, [], '2027-01-15').threshold).toBe(8);
  });

  it('counts a rescued entry as met', () => {
    const habit = buildHabit(WATER);
    const entries = [buildEntry(habit, TODAY, { value: 4, rescued: true })];
    expect(getContent(buildSnapshot([habit], { entries })).share.metCount).toBe(1);
  });

  it('has the same size for one month of history as for ten years', () => {
    const habit = buildHabit({ startDate: '2017-01-01' });
    const getSize = (firstDate: string) =>
      JSON.stringify(buildSnapshot([habit], { entries: buildEntries(habit, firstDate, TODAY) }))
        .length;
    expect(getSize('2017-01-01')).toBe(getSize('2026-12-14'));
  });
});

describe('text', () => {
  it("is in the device's language", () => {
    const snapshot = buildSnapshot([buildHabit({ name: 'Leer' })], { languageTag: 'es-MX' });
    expect(snapshot.text.openApp).toBe('Abre la app');
    expect(snapshot.habits[0]?.addLabel).toBe('Marcar Leer como hecho');
  });

  it("holds no habit's name, icon or unit while the app lock is on", () => {
    const habit = buildHabit({ ...WATER, name: 'Vaping', unit: 'puffs', icon: 'smoking-off' });
    const snapshot = buildSnapshot([habit], { settings: { isAppLockEnabled: true } });
    expect(JSON.stringify(snapshot)).not.toMatch(/Vaping|puffs|smoking/);
    expect(snapshot.habits[0]).toMatchObject({ name: 'Habit 1', addLabel: 'Add 1 to Habit 1' });
  });
});

describe('access', () => {
  function buildSubscriptionSnapshot(expiresAt: string | null, accessEndsAt: string) {
    const entitlement = { ...LIFETIME_STATE.entitlement, status: 'pro' as const, expiresAt };
    return buildSnapshot([], {
      entitlement: { ...LIFETIME_STATE, entitlement, accessEndsAt: Date.parse(accessEndsAt) },
    });
  }

  it('never needs verifying for a lifetime purchase', () => {
    expect(buildSnapshot([]).access).toMatchObject({ isEntitled: true, verifyAt: null });
  });

  it('needs verifying when the subscription expires', () => {
    const { access } = buildSubscriptionSnapshot('2027-01-16T00:00:00.000Z', '2027-01-21');
    expect(access.verifyAt).toBe(Date.parse('2027-01-16'));
  });

  it("needs verifying when the app's cache runs out before the subscription does", () => {
    const { access } = buildSubscriptionSnapshot('2028-01-01T00:00:00.000Z', '2027-01-21');
    expect(access.verifyAt).toBe(Date.parse('2027-01-21'));
  });
});
