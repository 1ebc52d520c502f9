import { type ReactElement, useState } from 'react';

import { getDayStatus } from '../../../domain/dayStatus';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { DayHeader } from '../../../shared/components/DayHeader';
import { FutureDayNotice } from '../../../shared/components/FutureDayNotice';
import { MissingHabit } from '../../../shared/components/MissingHabit';
import { Sheet } from '../../../shared/components/Sheet';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useHabitSummary } from '../../../store/AppContext';
import { DayEditor } from '../components/DayEditor';

export function DaySheetScreen({ route, navigation }: ScreenProps<'DaySheet'>): ReactElement {
  const { habitId, day, focusValue = false } = route.params;
  const { t } = useLocalization();
  const summary = useHabitSummary(habitId);
  const [isOpen, setIsOpen] = useState(false);
  if (summary === undefined) {
    return (
      <Sheet>
        <MissingHabit />
      </Sheet>
    );
  }

  const { habit, timeline } = summary;
  const status = getDayStatus(timeline, day);
  const statusText = status === 'skipped' ? t('daySheet.skipHint') : t(`daySheet.status.${status}`);
  return (
    <Sheet onOpen={() => setIsOpen(true)}>
      <DayHeader
        day={day}
        today={timeline.today}
        subtitle={`${habit.name} · ${statusText}`}
        onChangeDay={(nextDay) => navigation.setParams({ day: nextDay, focusValue: false })}
      />
      {status === 'future' ? (
        <FutureDayNotice />
      ) : (
        // The key unmounts the editor of the day that is left, which saves what was typed there.
        <DayEditor
          key={`${habitId}_${day}`}
          timeline={timeline}
          day={day}
          focusValue={focusValue && isOpen}
        />
      )}
    </Sheet>
  );
}
