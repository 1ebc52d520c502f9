import fc from 'fast-check';

export const DEVICE_COUNT = 3;
const ACTION_COUNT = 60;

/** Any non-negative integer. An action reduces it modulo the number of candidates. */
const choice = fc.nat(999);

function createAction<const Type extends string, Fields>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return fc
    .tuple(fc.nat(DEVICE_COUNT - 1), fc.record<Fields>(fields))
    .map(([deviceIndex, values]) => ({ type, deviceIndex, ...values }));
}

const checkIn = createAction('checkIn', { choice, dayOffset: fc.nat(3), value: fc.nat(8) });

const fault = fc.record({
  kind: fc.constantFrom('kill', 'dropRequest', 'dropResponse', 'concurrentEdit', 'concurrentSync'),
  /** The number of steps (requests, and for a kill also SQL statements) before the fault. */
  stepIndex: choice,
});

const action = fc.oneof(
  { weight: 2, arbitrary: createAction('createHabit', {}) },
  { weight: 10, arbitrary: checkIn },
  { weight: 3, arbitrary: createAction('saveNote', { choice, dayOffset: fc.nat(3) }) },
  { weight: 3, arbitrary: createAction('editHabit', { choice }) },
  { weight: 3, arbitrary: createAction('deleteHabit', { choice }) },
  { weight: 2, arbitrary: createAction('restoreHabit', { choice }) },
  { weight: 1, arbitrary: createAction('exportFile', {}) },
  {
    weight: 2,
    arbitrary: createAction('importFile', { mode: fc.constantFrom('merge', 'replace') }),
  },
  { weight: 2, arbitrary: createAction('setOnline', { isOnline: fc.boolean() }) },
  {
    weight: 1,
    arbitrary: createAction('setClockSkew', { dayCount: fc.integer({ min: -40, max: 40 }) }),
  },
  { weight: 2, arbitrary: createAction('purgeLocally', {}) },
  {
    weight: 3,
    arbitrary: createAction('advanceTime', { hourCount: fc.constantFrom(1, 480, 768) }),
  },
  { weight: 8, arbitrary: createAction('synchronize', { fault: fc.constant(null) }) },
  { weight: 7, arbitrary: createAction('synchronize', { fault }) },
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Action = ValueOf<typeof action>;
export type Fault = ValueOf<typeof fault>;

/** Returns the same actions for the same `seed`. */
export function generateActions(seed: number): Action[] {
  const actions = fc.array(action, { minLength: ACTION_COUNT, maxLength: ACTION_COUNT });
  return fc.sample(actions, { seed, numRuns: 1, unbiased: true }).flat();
}
