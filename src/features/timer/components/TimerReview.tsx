import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Habit, MAX_TARGETS } from '../../../domain/records';
import { getSuggestedMinutes, type Timer, timerMinutesSchema } from '../../../domain/timer';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { describeTimerDay } from '../../../i18n/timerText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { FieldError, TextField } from '../../../shared/components/TextField';
import { useAppStore, useServices } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';
import { FONTS, SPACING, TYPOGRAPHY } from '../../../theme/tokens';

const STEP_BUTTON_SIZE = 56;

interface TimerReviewProps {
  habit: Habit;
  /** A paused timer. */
  timer: Timer;
  onCancel(): void;
}

/** Shows the timed minutes for correction. It sits at the top, clear of the keyboard. */
export function TimerReview({ habit, timer, onCancel }: TimerReviewProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const { subtleFill } = useColours();
  const today = useAppStore((state) => state.today);
  const finishTimer = useAppStore((state) => state.finishTimer);
  const showMessage = useAppStore((state) => state.showMessage);
  const suggestedMinutes = getSuggestedMinutes(timer, useServices().clock.getNow());
  const [minutesText, setMinutesText] = useState(String(suggestedMinutes ?? ''));
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saving'>('editing');
  const minutes = timerMinutesSchema.safeParse(Number(minutesText)).data;
  const hasError = status === 'rejected' && minutes === undefined;

  function stepMinutes(step: number) {
    setMinutesText(String(clamp((minutes ?? 0) + step, 1, MAX_TARGETS.minutes)));
  }

  async function handleSave() {
    if (minutes === undefined) return setStatus('rejected');
    setStatus('saving');
    if (!(await finishTimer(habit.id, minutes))) return setStatus('editing');
    showMessage({ text: t('timer.review.added', { count: minutes, name: habit.name }) });
    navigation.goBack();
  }

  const stepButtonProps = { size: STEP_BUTTON_SIZE, backgroundColour: subtleFill };
  return (
    <>
      <Card style={styles.card}>
        <View>
          <Text role="heading" variant="header">
            {t('timer.review.minutes')}
          </Text>
          <Text variant="caption" tone="secondaryText">
            {describeTimerDay(localization, timer, today)}
          </Text>
        </View>
        <View style={styles.stepper}>
          <IconButton
            {...stepButtonProps}
            icon="minus"
            label={t('common.decrease')}
            onPress={() => stepMinutes(-1)}
          />
          <View style={styles.field}>
            <TextField
              label={t('timer.review.minutes')}
              value={minutesText}
              onChangeText={setMinutesText}
              inputMode="numeric"
              maxLength={String(MAX_TARGETS.minutes).length}
              selectTextOnFocus
              style={styles.input}
            />
          </View>
          <IconButton
            {...stepButtonProps}
            icon="plus"
            label={t('common.increase')}
            onPress={() => stepMinutes(1)}
          />
        </View>
        {hasError && (
          <FieldError message={t('timer.review.invalid', { max: MAX_TARGETS.minutes })} />
        )}
        <Button
          label={minutes ? t('timer.review.add', { count: minutes }) : t('timer.review.addUnknown')}
          colour={habit.colour}
          isBusy={status === 'saving'}
          onPress={handleSave}
        />
      </Card>
      {suggestedMinutes === null && (
        <Notice
          kind="warning"
          title={t('timer.review.limitTitle')}
          message={t('timer.review.limitMessage')}
        />
      )}
      <Button label={t('timer.review.back')} variant="plain" isCompact onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
  input: {
    minHeight: STEP_BUTTON_SIZE,
    paddingVertical: SPACING.xs,
    fontFamily: FONTS.semibold,
    fontSize: TYPOGRAPHY.headline.fontSize,
    textAlign: 'center',
  },
});
