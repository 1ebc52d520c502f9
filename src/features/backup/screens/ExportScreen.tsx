import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';
import { Introduction } from '../components/Introduction';
import { SOURCE_ICONS } from '../sourceIcons';

const FORMATS = [
  { format: 'backup', source: 'yeartile', variant: 'primary' },
  { format: 'spreadsheet', source: 'table', variant: 'secondary' },
] as const;

type Format = (typeof FORMATS)[number]['format'];

export function ExportScreen(): ReactElement {
  const { t } = useLocalization();
  const { backup, reportError } = useServices();
  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: (format: Format) =>
      format === 'backup' ? backup.exportBackup() : backup.exportSpreadsheet(),
    onError: (error) => reportError(error),
  });

  return (
    <Screen header={<ScreenHeader title={t('backup.export.title')} />}>
      <Introduction title={t('backup.export.headline')} message={t('backup.export.intro')} />
      {FORMATS.map(({ format, source, variant }) => (
        <Card key={format} style={styles.card}>
          <View style={styles.heading}>
            <IconTile {...SOURCE_ICONS[source]} />
            <View style={styles.texts}>
              <Text variant="title">{t(`backup.export.${format}`)}</Text>
              <Text variant="caption" tone="secondaryText">
                {t(`backup.export.${format}Hint`)}
              </Text>
            </View>
          </View>
          {isError && variables === format && (
            <Notice
              kind="error"
              title={t('backup.export.failed')}
              message={t('backup.export.failedHint')}
            />
          )}
          <Button
            label={t(`backup.export.${format}Action`)}
            icon="tray-arrow-up"
            variant={variant}
            isBusy={isPending && variables === format}
            isDisabled={isPending && variables !== format}
            onPress={() => mutate(format)}
          />
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  heading: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
