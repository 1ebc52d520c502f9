import type { ReactElement } from 'react';

import { MissingHabit } from './MissingHabit';
import { Screen, ScreenHeader } from './Screen';

export function MissingHabitScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      <MissingHabit />
    </Screen>
  );
}
