import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../store/AppContext';
import { SPACING, SWATCHES } from '../../../theme/tokens';
import { DataLinks } from '../components/DataLinks';
import { useStoreName } from '../hooks/useStoreName';

interface LegalDocumentProps {
  name: 'terms' | 'privacy';
  icon: IconName;
  children?: ReactNode;
}

function LegalDocument({ name, icon, children }: LegalDocumentProps) {
  const { t } = useLocalization();
  const store = useStoreName();
  const account = t(`sync.account.${useServices().platform}`);
  const sections: Record<string, { title: string; body: string }> = t(`legal.${name}.sections`, {
    returnObjects: true,
    store,
    account,
  });

  return (
    <Screen header={<ScreenHeader title={t(`legal.${name}.title`)} />}>
      <Card style={styles.summary}>
        <IconTile icon={icon} colour={SWATCHES.green} />
        <Text variant="row" style={styles.summaryText}>
          {t(`legal.${name}.summary`)}
        </Text>
      </Card>
      {Object.values(sections).map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text tone="secondaryText" selectable>
            {body}
          </Text>
        </View>
      ))}
      {children}
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalDocument name="terms" icon="file-document-outline" />;
}

export function PrivacyScreen(): ReactElement {
  return (
    <LegalDocument name="privacy" icon="shield-check-outline">
      <DataLinks />
    </LegalDocument>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1 },
  section: { gap: SPACING.xs, marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
