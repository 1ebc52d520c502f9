import type { ReactElement, ReactNode } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import type { ImportSource } from '../../../services/backup/importedFile';
import { LIMIT_TEXT_VALUES } from '../../../services/backup/importText';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import { SOURCE_ICONS } from '../sourceIcons';
import { Introduction } from './Introduction';

const SOURCES = Object.keys(SOURCE_ICONS) as ImportSource[];

interface ChooserStepProps {
  header: ReactNode;
  onChooseFile(): void;
}

export function ChooserStep({ header, onChooseFile }: ChooserStepProps): ReactElement {
  const { t } = useLocalization();
  const footer = (
    <Button label={t('backup.import.choose')} icon="folder-open-outline" onPress={onChooseFile} />
  );
  return (
    <Screen header={header} footer={footer}>
      <Introduction title={t('backup.import.headline')} message={t('backup.import.intro')} />
      <ListSection
        title={t('backup.import.worksWith')}
        footnote={t('backup.import.limits', LIMIT_TEXT_VALUES)}
      >
        {SOURCES.map((source) => (
          <ListRow
            key={source}
            title={t(`backup.sources.${source}.name`)}
            subtitle={t(`backup.sources.${source}.hint`)}
            icon={SOURCE_ICONS[source].icon}
            iconColour={SOURCE_ICONS[source].colour}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
