import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationContext';
import { SWATCHES } from '../../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

/** The read-only content of a sheet about a day after today. */
export function FutureDayNotice(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.body}>
        <EmptyState
          picture={<IconTile icon="calendar-clock-outline" colour={SWATCHES.slate} size={64} />}
          title={t('daySheet.future.title')}
          message={t('daySheet.future.message')}
        />
      </View>
      <Button label={t('common.close')} variant="secondary" onPress={navigation.goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  // About as high as the day's editor, so that the sheet's arrows stay under the finger.
  body: { minHeight: 270 },
});
