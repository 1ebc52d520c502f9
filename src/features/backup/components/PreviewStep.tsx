import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import type { ImportMode } from '../../../services/backup/importPlan';
import type { ImportPreview } from '../../../services/backup/importPreview';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ChoiceRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ListSection, Section } from '../../../shared/components/Section';
import { SPACING } from '../../../theme/tokens';
import { FileSummaryCard } from './FileSummaryCard';
import { HabitPreviewCard } from './HabitPreviewCard';

const MODES = ['merge', 'replace'] as const;

interface PreviewStepProps {
  header: ReactNode;
  fileName: string;
  preview: ImportPreview;
  initialMode: ImportMode;
  onImport(mode: ImportMode): void;
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { header, fileName, preview, initialMode, onImport } = props;
  const { t } = useLocalization();
  const [mode, setMode] = useState(preview.canReplace ? initialMode : 'merge');
  const [isConfirming, setIsConfirming] = useState(false);

  const listHeader = (
    <View style={styles.listHeader}>
      <FileSummaryCard fileName={fileName} preview={preview} />
      {preview.canReplace && (
        <ListSection title={t('backup.preview.modeHeading')}>
          {MODES.map((option) => (
            <ChoiceRow
              key={option}
              title={t(`backup.preview.${option}`)}
              subtitle={t(`backup.preview.${option}Hint`)}
              isSelected={option === mode}
              onPress={() => setMode(option)}
            />
          ))}
        </ListSection>
      )}
      {preview.habitCount > 0 && <Section title={t('backup.preview.habitsHeading')} />}
    </View>
  );
  const footer = (
    <Button
      label={t(`backup.preview.${mode}Action`)}
      onPress={() => (mode === 'replace' ? setIsConfirming(true) : onImport(mode))}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FlashList
        data={preview.habits}
        extraData={mode}
        keyExtractor={({ summaries }) => summaries.replace.habit.id}
        renderItem={({ item }) => <HabitPreviewCard preview={item} mode={mode} />}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('backup.preview.confirmTitle')}
        message={t('backup.preview.confirmMessage')}
        confirmLabel={t('backup.preview.replace')}
        onConfirm={() => onImport('replace')}
        onCancel={() => setIsConfirming(false)}
      >
        {preview.removedHabitCount > 0 && (
          <Notice
            kind="warning"
            title={t('backup.preview.confirmRemoved', { count: preview.removedHabitCount })}
          />
        )}
      </ConfirmDialog>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  listHeader: { gap: SPACING.md, marginBottom: -SPACING.xs },
});
