import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { AppLogo } from '../../../shared/components/AppLogo';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';

const MAX_WAIT_MILLISECONDS = 2000;

/**
 * Withholds `children` during the first store request, for at most two seconds, so that an entitled
 * user with an empty or stale cache is not shown prices on the way to Today.
 */
export function LaunchCheck({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const hasRefreshed = useAppStore((state) => state.hasRefreshedEntitlement);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasRefreshed) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), MAX_WAIT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [hasRefreshed]);

  if (hasRefreshed || hasTimedOut) return children;
  return (
    <Screen>
      <View style={styles.content}>
        <AppLogo size={96} />
        <ActivityIndicator />
        <Text variant="row" tone="secondaryText" isCentred>
          {t('paywall.connecting')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
