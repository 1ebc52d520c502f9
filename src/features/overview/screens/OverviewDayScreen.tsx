import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayIndex } from '../../../domain/calendar';
import { getDayStatus } from '../../../domain/dayStatus';
import { getDayShare } from '../../../domain/overview';
import type { Timeline } from '../../../domain/timeline';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { DayHeader } from '../../../shared/components/DayHeader';
import { DayRow } from '../../../shared/components/DayRow';
import { FutureDayNotice } from '../../../shared/components/FutureDayNotice';
import { Notice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppStore } from '../../../store/AppContext';

/** Leaves out a habit before its start and, since archiving opens a pause, once it is archived. */
function isListedOn(timeline: Timeline, day: DayIndex): boolean {
  const status = getDayStatus(timeline, day);
  return status !== 'beforeStart' && !(timeline.habit.archived && status === 'paused');
}

export function OverviewDayScreen({ route, navigation }: ScreenProps<'OverviewDay'>): ReactElement {
  const { day } = route.params;
  const { t } = useLocalization();
  const today = useAppStore((state) => state.today);
  const summaries = useAppStore((state) => state.summaries);
  const timelines = summaries
    .map(({ timeline }) => timeline)
    .filter((timeline) => isListedOn(timeline, day));

  function describeShare() {
    if (day > today) return t('daySheet.status.future');
    const share = getDayShare(timelines, day);
    return share.dueCount === 0
      ? t('overview.day.nothingDue')
      : t('overview.day.share', { ...share });
  }

  function renderHabits() {
    if (day > today) return <FutureDayNotice />;
    if (timelines.length === 0) return <Notice title={t('overview.day.noHabits')} />;
    return (
      <View>
        {timelines.map((timeline) => (
          <DayRow
            key={timeline.habit.id}
            timeline={timeline}
            day={day}
            title={timeline.habit.name}
            onPress={() => navigation.navigate('DaySheet', { habitId: timeline.habit.id, day })}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet>
      <DayHeader
        day={day}
        today={today}
        subtitle={describeShare()}
        onChangeDay={(nextDay) => navigation.setParams({ day: nextDay })}
      />
      {renderHabits()}
    </Sheet>
  );
}
