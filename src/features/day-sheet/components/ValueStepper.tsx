import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentRef, ReactElement, Ref } from 'react';
import { View } from 'react-native';

import type { DayProgress } from '../../../domain/dayProgress';
import { getTapIncrement } from '../../../domain/goals';
import type { Habit } from '../../../domain/records';
import { describeGoal } from '../../../i18n/habitText';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { FieldError } from '../../../shared/components/TextField';
import { createThemedStyles, useColours, useHabitPalette } from '../../../theme/ThemeProvider';
import { FIXED_SIZE_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../../theme/tokens';
import type { Draft } from '../hooks/useDraft';
import type { DayControlProps } from './dayControlProps';

const BUTTON_SIZE = 56;

interface ValueStepperProps extends DayControlProps {
  draft: Draft;
  inputRef: Ref<ComponentRef<typeof BottomSheetTextInput>>;
}

function describeTarget(localization: Localization, habit: Habit, progress: DayProgress): string {
  const { t } = localization;
  const goalText = describeGoal(localization, habit, progress.goal);
  if (habit.mode === 'build') return t('daySheet.ofTarget', { amount: goalText });
  return progress.goal.goalType === 'once'
    ? t('daySheet.slips', { count: progress.value })
    : goalText;
}

/** The day's value, which can be typed or stepped, above the goal in force on that day. */
export function ValueStepper(props: ValueStepperProps): ReactElement {
  const { habit, progress, draft, inputRef, onEdit } = props;
  const styles = useStyles();
  const localization = useLocalization();
  const { t } = localization;
  const { placeholderText } = useColours();
  const palette = useHabitPalette(habit.colour);
  const step = getTapIncrement(progress.goal.goalType);
  const buttonProps = { size: BUTTON_SIZE, colour: palette.text, backgroundColour: palette.tint };

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          {...buttonProps}
          icon="minus"
          label={t('common.decrease')}
          isDisabled={Number(draft.text) === 0}
          onPress={() => onEdit({ type: 'add', amount: -step })}
        />
        <View style={styles.value}>
          <BottomSheetTextInput
            ref={inputRef}
            aria-label={t('daySheet.value')}
            value={draft.text}
            onChangeText={draft.setText}
            onBlur={() => void draft.save()}
            selectTextOnFocus
            inputMode="numeric"
            placeholder="0"
            placeholderTextColor={placeholderText}
            cursorColor={palette.base}
            selectionColor={palette.border}
            maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
            style={[styles.input, !draft.isValid && styles.invalidInput]}
          />
          <Text variant="caption" tone="secondaryText" isCentred>
            {describeTarget(localization, habit, progress)}
          </Text>
        </View>
        <IconButton
          {...buttonProps}
          icon="plus"
          label={t('common.increase')}
          onPress={() => onEdit({ type: 'add', amount: step })}
        />
      </View>
      <FieldError message={draft.error} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  stepper: { alignItems: 'center', gap: SPACING.sm },
  row: {
    width: '100%',
    maxWidth: 304,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: { flex: 1, gap: SPACING.xs },
  input: {
    minHeight: BUTTON_SIZE,
    padding: 0,
    borderBottomWidth: 1,
    borderColor: colours.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colours.text,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: TYPOGRAPHY.display.letterSpacing,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colours.dangerText },
}));
