import type { ReactElement } from 'react';

import { useLocalization } from '../i18n/LocalizationContext';
import type { SnapshotHabit } from '../services/widgets/widgetContract';
import { ChoiceRow } from '../shared/components/ListRow';
import { ListSection } from '../shared/components/Section';
import { useColourScheme } from '../theme/ThemeProvider';
import { SWATCHES } from '../theme/tokens';
import { getSnapshotIcon } from './components/widgetTheme';

interface HabitChoiceListProps {
  habits: readonly SnapshotHabit[];
  limit: number;
  /** In the order in which the widget shows them. */
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
}

export function HabitChoiceList(props: HabitChoiceListProps): ReactElement {
  const { habits, limit, selectedIds, onChange } = props;
  const { t } = useLocalization();
  const scheme = useColourScheme();
  const isSingleChoice = limit === 1;

  /** A selection beyond `limit` drops the earliest selected id. */
  function toggleHabit(habitId: string) {
    const otherIds = selectedIds.filter((id) => id !== habitId);
    const isCleared = !isSingleChoice && selectedIds.includes(habitId);
    onChange(isCleared ? otherIds : [...otherIds, habitId].slice(-limit));
  }

  return (
    <>
      <ListSection>
        <ChoiceRow
          icon="auto-fix"
          iconColour={SWATCHES.green}
          title={t('widgets.configuration.automatic')}
          subtitle={
            isSingleChoice
              ? t('widgets.configuration.automaticOne')
              : t('widgets.configuration.automaticSeveral', { limit })
          }
          isSelected={selectedIds.length === 0}
          onPress={() => onChange([])}
        />
      </ListSection>
      <ListSection
        title={
          isSingleChoice
            ? t('widgets.picker.habitsParameter')
            : t('widgets.configuration.selectedCount', { selected: selectedIds.length, limit })
        }
      >
        {habits.map((habit) => (
          <ChoiceRow
            key={habit.id}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            icon={getSnapshotIcon(habit)}
            iconColour={habit.colours[scheme].base}
            title={habit.name}
            isSelected={selectedIds.includes(habit.id)}
            onPress={() => toggleHabit(habit.id)}
          />
        ))}
      </ListSection>
    </>
  );
}
