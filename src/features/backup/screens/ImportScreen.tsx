import { usePreventRemove } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import type { ImportPreview } from '../../../services/backup/importPreview';
import { Button } from '../../../shared/components/Button';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ChooserStep } from '../components/ChooserStep';
import {
  DateOrderState,
  FailedState,
  NoHabitsState,
  ProgressState,
  ReadingState,
  ResultState,
  UnreadableState,
} from '../components/ImportStates';
import { PreviewStep } from '../components/PreviewStep';
import { useImportFlow } from '../hooks/useImportFlow';

function isEmpty({ file }: ImportPreview): boolean {
  return Object.values(file.records).every((records) => records.length === 0);
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useLocalization();
  const safetyBackupName = route.params?.safetyBackupName;
  const { step, chooseFile, applyDateOrder, startImport } = useImportFlow(safetyBackupName);
  // Leaving would hide a failure.
  usePreventRemove(step.type === 'importing', noop);

  const isRestoring = safetyBackupName !== undefined;
  const title = t(isRestoring ? 'backup.safety.restoreTitle' : 'backup.import.title');
  const header = <ScreenHeader title={title} />;
  const otherFileButton = isRestoring ? (
    <Button label={t('backup.safety.chooseAnother')} onPress={navigation.goBack} />
  ) : (
    <Button label={t('backup.import.chooseAnother')} onPress={chooseFile} />
  );

  function renderScreen(content: ReactElement, footer?: ReactElement) {
    return (
      <Screen header={header} footer={footer}>
        {content}
      </Screen>
    );
  }

  switch (step.type) {
    case 'choosing':
      return <ChooserStep header={header} onChooseFile={chooseFile} />;
    case 'reading':
      return renderScreen(<ReadingState />);
    case 'unreadable':
      return renderScreen(<UnreadableState problem={step.problem} />, otherFileButton);
    case 'askingDateOrder':
      return renderScreen(
        <DateOrderState
          problem={step.problem}
          onChoose={(dateOrder) => applyDateOrder(step.input, dateOrder)}
        />,
      );
    case 'previewing':
      if (isEmpty(step.preview)) return renderScreen(<NoHabitsState />, otherFileButton);
      return (
        <PreviewStep
          header={header}
          fileName={step.fileName}
          preview={step.preview}
          initialMode={isRestoring ? 'replace' : 'merge'}
          onImport={(mode) => startImport(step.preview, mode)}
        />
      );
    case 'importing':
      return (
        <Screen>
          <ProgressState progress={step.progress} />
        </Screen>
      );
    case 'failed':
      return renderScreen(
        <FailedState />,
        <Button label={t('common.retry')} onPress={() => startImport(step.preview, step.mode)} />,
      );
    case 'done':
      return renderScreen(
        <ResultState counts={step.counts} />,
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />,
      );
  }
}
