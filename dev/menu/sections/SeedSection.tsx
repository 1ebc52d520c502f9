import { type ReactElement, useState } from 'react';

import { deleteHabit } from '../../../src/services/records/habitCommands';
import { Chip } from '../../../src/shared/components/Chip';
import { ChipGroup, type DevSectionProps } from '../DevSection';

export function SeedSection({ environment }: DevSectionProps): ReactElement {
  const { services, loadSeed } = environment;
  const [status, setStatus] = useState<string>();

  async function deleteAllHabits() {
    for (const { habit } of services.habits.state.getState().summaries) {
      await services.records.execute(deleteHabit(habit.id));
    }
  }

  const actions = {
    'A realistic year': () => loadSeed('realisticYear'),
    '40-character names': () => loadSeed('longNames'),
    '50 habits × 10 years': () => loadSeed('tenYears'),
    '200 habits': () => loadSeed('manyHabits'),
    'Delete all habits': deleteAllHabits,
  };

  function runAction(action: () => Promise<void>) {
    setStatus('Working…');
    action().then(
      () => setStatus('Done.'),
      (error) => setStatus(String(error)),
    );
  }

  return (
    <ChipGroup title="Seed data" footnote={status}>
      {Object.entries(actions).map(([label, action]) => (
        <Chip key={label} label={label} onPress={() => runAction(action)} />
      ))}
    </ChipGroup>
  );
}
