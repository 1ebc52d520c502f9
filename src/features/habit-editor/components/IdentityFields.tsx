import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { LIMITS } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { getHabitIcon, Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { useContentWidth } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { TextField } from '../../../shared/components/TextField';
import { Touchable } from '../../../shared/components/Touchable';
import { createThemedStyles, useColours, useHabitPalette } from '../../../theme/ThemeProvider';
import { FONTS, RADIUS, SPACING } from '../../../theme/tokens';
import { HABIT_ICONS } from '../habitIcons';
import type { DraftFields } from '../hooks/useEditorForm';
import { ChoiceGrid, getColumnCount } from './ChoiceGrid';

const TILE_SIZE = 52;

function IconGrid({ draft, onChange }: Omit<DraftFields, 'errors'>) {
  const { t } = useLocalization();
  const palette = useHabitPalette(draft.colour);
  const columnCount = getColumnCount(useContentWidth());
  const choices = HABIT_ICONS.map((icon) => {
    const isSelected = icon === getHabitIcon(draft);
    return {
      label: t(`editor.icons.${icon}`),
      isSelected,
      content: <Icon name={icon} colour={isSelected ? palette.onFill : palette.text} />,
      style: { backgroundColor: isSelected ? palette.fill : palette.tint },
      onPress: () => onChange({ icon }),
    };
  });
  return <ChoiceGrid label={t('editor.icon.label')} choices={choices} columnCount={columnCount} />;
}

/** The icon, the name and the mode. */
export function IdentityFields({ draft, errors, onChange }: DraftFields): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const { t } = useLocalization();
  const [isChoosingIcon, setIsChoosingIcon] = useState(false);
  const nameError =
    draft.name.trim() === ''
      ? t('editor.errors.nameMissing')
      : t('editor.errors.tooLong', { count: LIMITS.nameLength });

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={t('editor.icon.choose')}
          aria-expanded={isChoosingIcon}
          onPress={() => {
            Keyboard.dismiss();
            setIsChoosingIcon(!isChoosingIcon);
          }}
        >
          <IconTile icon={getHabitIcon(draft)} colour={draft.colour} size={TILE_SIZE} />
          <View style={styles.badge}>
            <Icon
              name={isChoosingIcon ? 'chevron-up' : 'chevron-down'}
              size={14}
              colour={colours.secondaryText}
            />
          </View>
        </Touchable>
        <View style={styles.name}>
          <TextField
            label={t('editor.name.label')}
            placeholder={t(`editor.name.${draft.mode}`)}
            value={draft.name}
            error={errors.name && nameError}
            returnKeyType="done"
            onChangeText={(name) => onChange({ name })}
            style={styles.nameInput}
          />
        </View>
      </View>
      {isChoosingIcon && (
        <IconGrid
          draft={draft}
          onChange={(fields) => {
            onChange(fields);
            setIsChoosingIcon(false);
          }}
        />
      )}
      <SegmentedControl
        label={t('editor.mode.label')}
        options={[
          { value: 'build', label: t('editor.mode.build') },
          { value: 'quit', label: t('editor.mode.quit') },
        ]}
        value={draft.mode}
        onChange={(mode) => onChange({ mode })}
      />
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  name: { flex: 1 },
  nameInput: { minHeight: TILE_SIZE, fontFamily: FONTS.medium },
}));
