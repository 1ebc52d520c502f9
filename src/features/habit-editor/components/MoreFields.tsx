import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type DayIndex, toDayIndex, toLocalDate, type Weekday } from '../../../domain/calendar';
import { isPerWeek } from '../../../domain/goals';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { DatePicker } from '../../../shared/components/DatePicker';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useColours } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING, SWATCHES } from '../../../theme/tokens';
import type { DraftFields } from '../hooks/useEditorForm';
import { RescueFields } from './RescueFields';

interface MoreFieldsProps extends DraftFields {
  today: DayIndex;
  firstWeekday: Weekday;
  isExpanded: boolean;
  onToggle(): void;
  /** The rows that only a stored habit has. */
  storedHabitRows: ReactNode;
}

/** The collapsed part of the editor: rescue step, start date, pause and archive. */
export function MoreFields(props: MoreFieldsProps): ReactElement {
  const { today, firstWeekday, isExpanded, onToggle, storedHabitRows, ...fields } = props;
  const { draft, errors, onChange } = fields;
  const { t, formatDay } = useLocalization();
  const { secondaryText } = useColours();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const startDay = toDayIndex(draft.startDate);
  // A per-week habit has no weakest weekday, so it is never offered a rescue.
  const canRescue = draft.mode === 'build' && !isPerWeek(draft);
  const hasRescue = canRescue || errors.rescueTarget !== undefined;
  const titleKey = storedHabitRows ? 'storedHabit' : 'newHabit';

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => onToggle()} style={styles.toggle}>
        <Text variant="row" tone="secondaryText" style={styles.toggleLabel}>
          {t(`editor.more.${titleKey}.${hasRescue ? 'withRescue' : 'withoutRescue'}`)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} colour={secondaryText} />
      </Touchable>
      {isExpanded && (
        <ListSection>
          {hasRescue && <RescueFields {...fields} />}
          <ListRow
            icon="calendar-start"
            iconColour={SWATCHES.pink}
            title={t('editor.startDate.title')}
            subtitle={startDay === today ? t('common.today') : formatDay(startDay, 'date')}
            onPress={() => setIsPickingDate(true)}
          />
          {storedHabitRows}
        </ListSection>
      )}
      {isPickingDate && (
        <DatePicker
          title={t('editor.startDate.title')}
          day={startDay}
          maxDay={today}
          firstWeekday={firstWeekday}
          onConfirm={(day) => {
            setIsPickingDate(false);
            onChange({ startDate: toLocalDate(day) });
          }}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  toggleLabel: { flex: 1 },
});
