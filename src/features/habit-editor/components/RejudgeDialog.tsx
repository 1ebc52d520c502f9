import type { ReactElement } from 'react';

import type { HabitSummary } from '../../../domain/summary';
import { describeStreak } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Metrics } from '../../../shared/components/Metrics';
import type { EditorValues } from '../editorForm';
import { describeEditedStreak } from '../editPreview';

interface RejudgeDialogProps {
  summary: HabitSummary;
  values: EditorValues;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms an edit that judges the whole history again, with the streak before and after. */
export function RejudgeDialog({ summary, values, ...handlers }: RejudgeDialogProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const before = describeStreak(localization, summary.habit, summary.streaks.current);
  const after = describeEditedStreak(localization, summary, values);
  return (
    <ConfirmDialog
      isVisible
      title={t('editor.rejudge.title')}
      message={t('editor.rejudge.message')}
      confirmLabel={t('editor.rejudge.confirm')}
      {...handlers}
    >
      <Card>
        <Metrics
          items={[
            { label: t('editor.rejudge.before'), value: before },
            { label: t('editor.rejudge.after'), value: after },
          ]}
        />
      </Card>
    </ConfirmDialog>
  );
}
