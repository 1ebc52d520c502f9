import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { getFirstHistoryDay, type GridYear } from '../../../domain/historyRange';
import type { Timeline } from '../../../domain/timeline';
import { describeGridYear } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { MissingHabitScreen } from '../../../shared/components/MissingHabitScreen';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader, useContentWidth } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useYearSelection } from '../../../shared/grid/useYearSelection';
import { YearSwitcher } from '../../../shared/grid/YearSwitcher';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppStore, useHabitSummary, useServices } from '../../../store/AppContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { ShareCard } from '../components/ShareCard';

const MAX_CARD_WIDTH = 440;

function ShareYear({ timeline, initialYear }: { timeline: Timeline; initialYear: GridYear }) {
  const localization = useLocalization();
  const { t } = localization;
  const { files, reportError } = useServices();
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const cardWidth = Math.min(useContentWidth(), MAX_CARD_WIDTH);
  const cardRef = useRef<View>(null);
  const selection = useYearSelection({
    firstHistoryDay: getFirstHistoryDay(timeline),
    today: timeline.today,
    firstWeekday,
    initialYear,
  });
  const sharing = useMutation({
    mutationFn: async () => files.shareImage(await captureRef(cardRef, { format: 'png' })),
    onError: (error) => reportError(error),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('habitDetail.share.title')} backIcon="close" />}
      footer={
        <>
          {sharing.isError && <Notice kind="error" title={t('habitDetail.share.failed')} />}
          <Button
            label={t('habitDetail.share.action')}
            icon="share-variant-outline"
            colour={timeline.habit.colour}
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <YearSwitcher selection={selection}>
          <Text variant="title" isCentred aria-live="polite" style={styles.year}>
            {describeGridYear(localization, selection.year)}
          </Text>
        </YearSwitcher>
        <View style={styles.frame}>
          {/* The captured view has square corners, since transparent ones turn black in some apps. */}
          <View ref={cardRef} testID="share-card" collapsable={false}>
            <ShareCard timeline={timeline} selection={selection} width={cardWidth} />
          </View>
        </View>
        <Text variant="caption" tone="secondaryText" isCentred>
          {t('habitDetail.share.privacy')}
        </Text>
      </View>
    </Screen>
  );
}

export function ShareYearScreen({ route }: ScreenProps<'ShareYear'>): ReactElement {
  const { habitId, year } = route.params;
  const summary = useHabitSummary(habitId);
  return summary ? (
    <ShareYear timeline={summary.timeline} initialYear={year} />
  ) : (
    <MissingHabitScreen />
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  year: { minWidth: 110 },
  frame: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
