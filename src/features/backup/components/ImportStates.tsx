import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, ProgressBar } from 'react-native-paper';

import { useLocalization } from '../../../i18n/LocalizationContext';
import type { ImportProgress } from '../../../services/backup/backupService';
import type { DateOrder } from '../../../services/backup/importedFile';
import type { ImportProblem } from '../../../services/backup/importError';
import type { RecordCounts } from '../../../services/backup/importPreview';
import { describeImportProblem } from '../../../services/backup/importText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Text } from '../../../shared/components/Text';
import { useColours } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { RecordMetrics } from './RecordMetrics';
import { StatusTile } from './StatusTile';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export function ReadingState(): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      picture={<ActivityIndicator size="large" aria-label={t('common.loading')} />}
      title={t('backup.import.reading')}
    />
  );
}

export function UnreadableState({ problem }: { problem: ImportProblem | null }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  return (
    <EmptyState
      picture={<StatusTile icon="file-alert-outline" kind="error" />}
      title={t('backup.import.unreadable')}
      message={problem ? describeImportProblem(localization, problem) : t('backup.import.unopened')}
    />
  );
}

interface DateOrderStateProps {
  problem: ImportProblem;
  onChoose(dateOrder: DateOrder): void;
}

export function DateOrderState({ problem, onChoose }: DateOrderStateProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  return (
    <EmptyState
      picture={<StatusTile icon="calendar-question" kind="neutral" />}
      title={t('backup.import.dateOrderQuestion')}
      message={describeImportProblem(localization, problem)}
    >
      {DATE_ORDERS.map((dateOrder) => (
        <Button
          key={dateOrder}
          label={t(`backup.import.${dateOrder}`)}
          variant="secondary"
          onPress={() => onChoose(dateOrder)}
        />
      ))}
    </EmptyState>
  );
}

export function NoHabitsState(): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      picture={<StatusTile icon="file-outline" kind="neutral" />}
      title={t('backup.import.noHabits')}
      message={t('backup.import.noHabitsHint')}
    />
  );
}

export function ProgressState({ progress }: { progress: ImportProgress }): ReactElement {
  const { t, formatPercent } = useLocalization();
  const { primary, subtleFill } = useColours();
  const isSaving = progress.stage === 'saving';
  const share = isSaving ? progress.share : 0;
  return (
    <EmptyState
      picture={<StatusTile icon={isSaving ? 'tray-arrow-down' : 'history'} kind="success" />}
      title={t(`backup.import.${progress.stage}`)}
      message={t('backup.import.interruptionHint')}
    >
      <View style={styles.track}>
        <ProgressBar
          key={progress.stage}
          aria-label={t(`backup.import.${progress.stage}`)}
          indeterminate={!isSaving}
          animatedValue={isSaving ? share : undefined}
          color={primary}
          style={[styles.bar, { backgroundColor: subtleFill }]}
        />
      </View>
      <Text variant="label" tone="secondaryText" isCentred isTabular>
        {isSaving ? formatPercent(share) : ' '}
      </Text>
    </EmptyState>
  );
}

export function FailedState(): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      picture={<StatusTile icon="alert-circle-outline" kind="error" />}
      title={t('backup.import.failed')}
      message={t('backup.import.failedHint')}
    />
  );
}

export function ResultState({ counts }: { counts: RecordCounts }): ReactElement {
  const { t } = useLocalization();
  const hasChanges = counts.habitCount + counts.entryCount + counts.noteCount > 0;
  return (
    <EmptyState
      picture={<StatusTile icon="check-bold" kind="success" />}
      title={t(hasChanges ? 'backup.import.done' : 'backup.import.nothingNew')}
      message={t(hasChanges ? 'backup.import.doneHint' : 'backup.import.nothingNewHint')}
    >
      {hasChanges && (
        <Card style={styles.result}>
          <RecordMetrics counts={counts} />
        </Card>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACING.sm },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill },
  result: { minWidth: 280, paddingHorizontal: SPACING.xl },
});
