import type { ReactElement } from 'react';

import type { HabitSummary } from '../../../domain/summary';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { SwitchRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import type { EditorValues } from '../editorForm';
import { canApplyToPastDays, describeEditedStreak } from '../editPreview';

interface PastDaysSwitchProps {
  summary: HabitSummary;
  values: EditorValues;
  onChange(applyToPastDays: boolean): void;
}

export function PastDaysSwitch(props: PastDaysSwitchProps): ReactElement | null {
  const { summary, values, onChange } = props;
  const localization = useLocalization();
  const { t } = localization;
  if (!canApplyToPastDays(summary, values.draft)) return null;
  const subtitle = values.applyToPastDays
    ? t('editor.pastDays.on', { streak: describeEditedStreak(localization, summary, values) })
    : t('editor.pastDays.off');
  return (
    <ListSection>
      <SwitchRow
        title={t('editor.pastDays.title')}
        subtitle={subtitle}
        isOn={values.applyToPastDays}
        onChange={onChange}
      />
    </ListSection>
  );
}
