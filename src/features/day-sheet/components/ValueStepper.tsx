import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, RefObject } from 'react';
import type { TextInput } from 'react-native-gesture-handler';

import type { DayProgress } from '../../../domain/dayProgress';
import { getTapIncrement } from '../../../domain/goals';
import type { Habit } from '../../../domain/records';
import { describeGoal } from '../../../i18n/habitText';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { AmountStepper } from '../../../shared/components/AmountStepper';
import type { Draft } from '../hooks/useDraft';
import type { DayControlProps } from './dayControlProps';

interface ValueStepperProps extends DayControlProps {
  draft: Draft;
  inputRef: RefObject<TextInput | null>;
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
  const localization = useLocalization();
  const step = getTapIncrement(progress.goal.goalType);
  return (
    <AmountStepper
      InputComponent={BottomSheetTextInput}
      inputRef={inputRef}
      label={localization.t('daySheet.value')}
      text={draft.text}
      caption={describeTarget(localization, habit, progress)}
      error={draft.error}
      colour={habit.colour}
      canDecrease={Number(draft.text) !== 0}
      onChangeText={draft.setText}
      onBlur={() => void draft.save()}
      onStep={(direction) => onEdit({ type: 'add', amount: direction * step })}
    />
  );
}
