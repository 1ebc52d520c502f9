import { range, upperFirst, xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { DAYS_PER_WEEK, listWeekdays, type Weekday } from '../../../domain/calendar';
import { isPerWeek } from '../../../domain/goals';
import { LIMITS } from '../../../domain/records';
import { describeSchedule } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { useContentWidth } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { FieldError } from '../../../shared/components/TextField';
import { useColours, useHabitPalette } from '../../../theme/ThemeProvider';
import { FIXED_WIDTH_FONT_SCALE, MIN_TOUCH_SIZE } from '../../../theme/tokens';
import type { DraftFields } from '../hooks/useEditorForm';
import { ChoiceGrid, getColumnCount } from './ChoiceGrid';
import { RuleSummary } from './RuleSummary';

interface ScheduleFieldsProps extends DraftFields {
  firstWeekday: Weekday;
}

const SCHEDULE_TYPES = ['daily', 'weekdays', 'perWeek'] as const;
/** Used where seven touch targets do not fit in one row. */
const WRAPPED_WEEKDAY_COLUMN_COUNT = 4;

export function ScheduleFields(props: ScheduleFieldsProps): ReactElement {
  const { draft, errors, onChange, firstWeekday } = props;
  const localization = useLocalization();
  const { t, formatWeekday } = localization;
  const { subtleFill, secondaryText } = useColours();
  const { fill, onFill } = useHabitPalette(draft.colour);
  const isWeekWrapped = getColumnCount(useContentWidth()) < DAYS_PER_WEEK;
  const weekdayWidth = isWeekWrapped ? 'abbreviated' : 'narrow';

  const createTile = (text: string, isSelected: boolean) => ({
    isSelected,
    style: { minHeight: MIN_TOUCH_SIZE, backgroundColor: isSelected ? fill : subtleFill },
    content: (
      <Text
        variant="action"
        maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
        style={{ color: isSelected ? onFill : secondaryText }}
      >
        {text}
      </Text>
    ),
  });
  const weekdayChoices = listWeekdays(firstWeekday).map((weekday) => ({
    ...createTile(
      upperFirst(formatWeekday(weekday, weekdayWidth)),
      draft.weekdays.includes(weekday),
    ),
    label: formatWeekday(weekday, 'wide'),
    onPress: () => onChange({ weekdays: xor(draft.weekdays, [weekday]) }),
  }));
  const perWeekChoices = range(1, LIMITS.perWeek + 1).map((perWeek) => ({
    ...createTile(String(perWeek), perWeek === draft.perWeek),
    label: describeSchedule(localization, { ...draft, perWeek }, firstWeekday),
    onPress: () => onChange({ perWeek }),
  }));
  const title = t('editor.schedule.title');
  const schedule = describeSchedule(localization, draft, firstWeekday);

  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`editor.schedule.${value}`) }))}
        value={draft.scheduleType}
        onChange={(scheduleType) => onChange({ scheduleType })}
      />
      {draft.scheduleType === 'weekdays' && (
        <ChoiceGrid
          label={t('editor.schedule.weekdays')}
          choices={weekdayChoices}
          columnCount={isWeekWrapped ? WRAPPED_WEEKDAY_COLUMN_COUNT : DAYS_PER_WEEK}
          allowsMultiple
        />
      )}
      {isPerWeek(draft) && (
        <ChoiceGrid
          label={t('editor.schedule.perWeek')}
          choices={perWeekChoices}
          columnCount={LIMITS.perWeek}
        />
      )}
      {isPerWeek(draft) && <RuleSummary rule={schedule} hint={t('editor.schedule.perWeekHint')} />}
      <FieldError message={errors.weekdays && t('editor.errors.weekdays')} />
    </Section>
  );
}
