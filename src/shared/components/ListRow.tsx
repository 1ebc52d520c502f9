import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Switch, TouchableRipple } from 'react-native-paper';

import { useLocalization } from '../../i18n/LocalizationContext';
import { useColours } from '../../theme/ThemeProvider';
import { SPACING, SWATCHES } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsNarrow } from './Screen';
import { Text } from './Text';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColour?: string;
  /** Beside the title, or under it where the screen is narrow. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

function RowContent(props: RowContentProps) {
  const { title, subtitle, icon, iconColour = SWATCHES.slate, value, trailing } = props;
  const isNarrow = useIsNarrow();
  const valueText = value !== undefined && (
    <Text variant="caption" tone="secondaryText" style={!isNarrow && styles.value}>
      {value}
    </Text>
  );
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} colour={iconColour} size={38} />}
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        {isNarrow && valueText}
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {!isNarrow && valueText}
      {trailing}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function ListRow({ onPress, isBusy, ...content }: ListRowProps): ReactElement {
  const { t } = useLocalization();
  const { secondaryText } = useColours();
  if (onPress === undefined) return <RowContent {...content} />;
  const { trailing = <Icon name="chevron-right" size={20} colour={secondaryText} /> } = content;
  return (
    <TouchableRipple role="button" aria-busy={isBusy} disabled={isBusy} onPress={() => onPress()}>
      <RowContent
        {...content}
        trailing={
          isBusy ? <ActivityIndicator size={20} aria-label={t('common.loading')} /> : trailing
        }
      />
    </TouchableRipple>
  );
}

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  /** `checkbox` when several options can be selected. */
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const { isSelected, role = 'radio', onPress, ...content } = props;
  const { accentText, placeholderText } = useColours();
  const icon = isSelected ? 'check-circle' : 'circle-outline';
  return (
    <TouchableRipple role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <RowContent
        {...content}
        trailing={<Icon name={icon} colour={isSelected ? accentText : placeholderText} />}
      />
    </TouchableRipple>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  const { primary } = useColours();
  return (
    <RowContent
      {...content}
      trailing={
        <Switch
          aria-label={content.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          color={primary}
          hitSlop={SPACING.md}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
