import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { SYNC_STATUS_TILES } from '../../../shared/syncStatusTiles';
import { useAppStore, useServices } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';

/** Shown while sync waits for the user to choose an account, which Android requires once. */
export function SyncInvitation(): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { sync } = useServices();
  const reportSaveFailure = useAppStore((state) => state.reportSaveFailure);
  const needsAccount = useAppStore(
    ({ sync: { status } }) => status.kind === 'off' && status.reason === 'notAuthorized',
  );
  if (!needsAccount) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile {...SYNC_STATUS_TILES.syncing} size={38} />
        <Text variant="label" style={styles.message}>
          {t('sync.invitation.message')}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('sync.invitation.accept')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Sync')}
        />
        <Button
          label={t('sync.invitation.decline')}
          variant="plain"
          isCompact
          onPress={() => void reportSaveFailure(sync.disable())}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
