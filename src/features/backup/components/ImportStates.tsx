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
    <EmptyState picture={<ActivityIndicator size="large" />} title={t('backup.import.reading')} />
  );
}

interface UnreadableStateProps {
  problem: ImportProblem | null;
  onChooseDateOrder(dateOrder: DateOrder): void;
}

export function UnreadableState(props: UnreadableStateProps): ReactElement {
  const { problem, onChooseDateOrder } = props;
  const localization = useLocalization();
  const { t } = localization;
  return (
    <EmptyState
      picture={<StatusTile icon="file-alert-outline" kind="bad" />}
      title={t('backup.import.unreadable')}
      message={problem ? describeImportProblem(localization, problem) : t('backup.import.unopened')}
    >
      {problem?.type === 'ambiguousDate' &&
        DATE_ORDERS.map((dateOrder) => (
          <Button
            key={dateOrder}
            label={t(`backup.import.${dateOrder}`)}
            variant="secondary"
            onPress={() => onChooseDateOrder(dateOrder)}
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
      picture={<StatusTile icon={isSaving ? 'tray-arrow-down' : 'history'} kind="good" />}
      title={t(`backup.import.${progress.stage}`)}
      message={t('backup.import.keepOpen')}
    >
      <View style={styles.track}>
        <ProgressBar
          key={progress.stage}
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
      picture={<StatusTile icon="alert-circle-outline" kind="bad" />}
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
      picture={<StatusTile icon="check-bold" kind="good" />}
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
