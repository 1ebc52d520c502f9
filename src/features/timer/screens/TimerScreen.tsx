import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toDayIndex } from '../../../domain/calendar';
import { getDayProgress } from '../../../domain/dayProgress';
import type { HabitSummary } from '../../../domain/summary';
import { canTimeHabit } from '../../../domain/timer';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { describeTimerDay } from '../../../i18n/timerText';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconTile } from '../../../shared/components/IconTile';
import { MissingHabit } from '../../../shared/components/MissingHabit';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useHabitSummary } from '../../../store/AppContext';
import { useHabitTimer } from '../../../store/useHabitTimer';
import { SPACING } from '../../../theme/tokens';
import { DiscardButton } from '../components/DiscardButton';
import { TimerControls } from '../components/TimerControls';
import { TimerDial } from '../components/TimerDial';
import { TimerReview } from '../components/TimerReview';

function HabitTimer({ summary: { habit, timeline } }: { summary: HabitSummary }) {
  const localization = useLocalization();
  const { t } = localization;
  const timer = useHabitTimer(habit.id);
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && timer === undefined) setIsReviewing(false);

  const day = timer ? toDayIndex(timer.date) : timeline.today;
  const progress = getDayProgress(timeline, day);
  const header = (
    <ScreenHeader
      title={habit.name}
      backIcon="close"
      actions={timer && <DiscardButton habitId={habit.id} />}
    />
  );

  if (!canTimeHabit(habit, day)) {
    return (
      <Screen header={header}>
        <EmptyState
          picture={<IconTile icon="timer-off-outline" colour={habit.colour} size={64} />}
          title={t('timer.notMinutes.title')}
          message={t('timer.notMinutes.message')}
        />
      </Screen>
    );
  }
  if (timer && isReviewing) {
    return (
      <Screen header={header}>
        <TimerReview
          habit={habit}
          timer={timer}
          progress={progress}
          onCancel={() => setIsReviewing(false)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<TimerControls habit={habit} timer={timer} onReview={() => setIsReviewing(true)} />}
    >
      <View style={styles.content}>
        <TimerDial habit={habit} timer={timer} progress={progress} />
        <Text variant="caption" tone="secondaryText" isCentred>
          {timer && day !== timeline.today
            ? describeTimerDay(localization, timer, timeline.today)
            : t('timer.backgroundHint')}
        </Text>
      </View>
    </Screen>
  );
}

export function TimerScreen({ route }: ScreenProps<'Timer'>): ReactElement {
  const summary = useHabitSummary(route.params.habitId);
  if (summary !== undefined) return <HabitTimer key={summary.habit.id} summary={summary} />;
  return (
    <Screen header={<ScreenHeader backIcon="close" />}>
      <MissingHabit />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
