import { type ReactElement, useState } from 'react';

import type { DayRange } from '../../../domain/calendar';
import {
  createPausePlan,
  PAUSE_KINDS,
  type PausePlan,
  setPlanDay,
} from '../../../domain/pausePlans';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { DatePicker } from '../../../shared/components/DatePicker';
import { ChoiceRow, ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';

const KIND_ICONS = {
  untilResumed: { icon: 'pause', iconColour: SWATCHES.indigo },
  untilDate: { icon: 'calendar-arrow-right', iconColour: SWATCHES.sky },
  past: { icon: 'history', iconColour: SWATCHES.amber },
} as const;

const DAY_FIELDS = ['firstDay', 'lastDay'] as const;

interface PausePlanFieldsProps {
  plan: PausePlan;
  onChange(plan: PausePlan): void;
}

export function PausePlanFields({ plan, onChange }: PausePlanFieldsProps): ReactElement {
  const { t, formatDay } = useLocalization();
  const today = useAppStore((state) => state.today);
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const [editedField, setEditedField] = useState<keyof DayRange | null>(null);
  const dayLimits = plan.kind === 'past' ? { maxDay: today - 1 } : { minDay: today };

  return (
    <>
      <ListSection>
        {PAUSE_KINDS.map((kind) => (
          <ChoiceRow
            key={kind}
            {...KIND_ICONS[kind]}
            title={t(`manageHabits.pause.kinds.${kind}.title`)}
            subtitle={t(`manageHabits.pause.kinds.${kind}.hint`)}
            isSelected={kind === plan.kind}
            onPress={() => kind !== plan.kind && onChange(createPausePlan(kind, today))}
          />
        ))}
      </ListSection>
      {plan.kind !== 'untilResumed' && (
        <ListSection>
          {DAY_FIELDS.map((field) => (
            <ListRow
              key={field}
              title={t(`manageHabits.pause.${field}`)}
              subtitle={formatDay(plan[field], 'longWithYear')}
              onPress={() => setEditedField(field)}
            />
          ))}
        </ListSection>
      )}
      {editedField !== null && (
        <DatePicker
          title={t(`manageHabits.pause.${editedField}`)}
          day={plan[editedField]}
          {...dayLimits}
          firstWeekday={firstWeekday}
          onConfirm={(day) => {
            onChange(setPlanDay(plan, editedField, day));
            setEditedField(null);
          }}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </>
  );
}
