import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Icon } from '../../../shared/components/Icon';
import { useContentWidth } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useColours, useHabitPalette } from '../../../theme/ThemeProvider';
import { SPACING, SWATCHES } from '../../../theme/tokens';
import type { DraftFields } from '../hooks/useEditorForm';
import { ChoiceGrid, getColumnCount } from './ChoiceGrid';
import { CustomColourPicker } from './CustomColourPicker';
import { SwatchCheck } from './SwatchCheck';

const SWATCH_NAMES = Object.keys(SWATCHES) as (keyof typeof SWATCHES)[];

export function ColourFields({ draft, onChange }: DraftFields): ReactElement {
  const { t } = useLocalization();
  const { secondaryText } = useColours();
  const palette = useHabitPalette(draft.colour);
  const columnCount = getColumnCount(useContentWidth());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const choices = SWATCH_NAMES.map((name) => {
    const colour = SWATCHES[name];
    const isSelected = colour === draft.colour.toUpperCase();
    return {
      label: t(`editor.colours.${name}`),
      isSelected,
      content: isSelected && <SwatchCheck colour={colour} />,
      style: { backgroundColor: colour },
      onPress: () => onChange({ colour }),
    };
  });
  const isCustom = !choices.some((choice) => choice.isSelected);

  return (
    <Section>
      <View style={styles.header}>
        <Text role="heading" variant="overline" tone="secondaryText">
          {t('editor.colour.title')}
        </Text>
        <Touchable
          aria-label={t('editor.colour.customLabel')}
          aria-expanded={isPickerOpen}
          aria-selected={isCustom}
          hitSlop={{ top: SPACING.lg, bottom: SPACING.sm, left: SPACING.lg, right: SPACING.lg }}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.custom}
        >
          <Icon
            name={isCustom ? 'check-circle' : 'eyedropper-variant'}
            size={18}
            colour={isCustom ? palette.base : secondaryText}
          />
          <Text variant="label" tone={isCustom ? 'text' : 'secondaryText'}>
            {t('editor.colour.custom')}
          </Text>
        </Touchable>
      </View>
      <ChoiceGrid label={t('editor.colour.title')} choices={choices} columnCount={columnCount} />
      {isPickerOpen && (
        <CustomColourPicker colour={draft.colour} onChange={(colour) => onChange({ colour })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  custom: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
