import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayProgress } from '../../../domain/dayProgress';
import { type Habit, MAX_TARGETS } from '../../../domain/records';
import { getSuggestedMinutes, type Timer, timerMinutesSchema } from '../../../domain/timer';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { describeTimerDay } from '../../../i18n/timerText';
import { AmountStepper } from '../../../shared/components/AmountStepper';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useAppStore, useServices } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';

interface TimerReviewProps {
  habit: Habit;
  /** A paused timer. */
  timer: Timer;
  /** The day that receives the timer's minutes. */
  progress: DayProgress;
  onCancel(): void;
}

/** Shows the timed minutes for correction. It is top-aligned, above the keyboard. */
export function TimerReview(props: TimerReviewProps): ReactElement {
  const { habit, timer, progress, onCancel } = props;
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const today = useAppStore((state) => state.today);
  const finishTimer = useAppStore((state) => state.finishTimer);
  const showMessage = useAppStore((state) => state.showMessage);
  const suggestedMinutes = getSuggestedMinutes(timer, useServices().clock.getNow());
  const [minutesText, setMinutesText] = useState(String(suggestedMinutes ?? ''));
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saving'>('editing');
  const minutes = timerMinutesSchema.safeParse(Number(minutesText)).data;
  const hasError = status === 'rejected' && minutes === undefined;
  const totalText = t(`timer.progress.${habit.mode}`, {
    minutes: progress.value + (minutes ?? 0),
    target: progress.goal.target,
  });

  function stepMinutes(step: number) {
    const typedMinutes = Math.round(Number(minutesText)) || 0;
    setMinutesText(String(clamp(typedMinutes + step, 1, MAX_TARGETS.minutes)));
  }

  async function handleSave() {
    if (minutes === undefined) return setStatus('rejected');
    setStatus('saving');
    if (!(await finishTimer(habit.id, minutes))) return setStatus('editing');
    showMessage({ text: t('timer.review.added', { count: minutes, name: habit.name }) });
    navigation.goBack();
  }

  return (
    <>
      <Card style={styles.card}>
        <View>
          <Text role="heading" variant="header" isCentred>
            {t('timer.review.minutes')}
          </Text>
          <Text variant="caption" tone="secondaryText" isCentred>
            {describeTimerDay(localization, timer, today)}
          </Text>
        </View>
        <AmountStepper
          label={t('timer.review.minutes')}
          text={minutesText}
          caption={t('timer.review.unit', { count: minutes ?? 0 })}
          error={hasError ? t('timer.review.invalid', { max: MAX_TARGETS.minutes }) : undefined}
          colour={habit.colour}
          canDecrease={Number(minutesText) > 1}
          onChangeText={setMinutesText}
          onStep={stepMinutes}
        />
        {!hasError && (
          <Text variant="label" isCentred isTabular>
            {t('timer.review.total', { total: totalText })}
          </Text>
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
});
