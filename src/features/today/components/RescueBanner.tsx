import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekday } from '../../../domain/calendar';
import { getOfferedRescueTarget, type RescueDecision } from '../../../domain/rescue';
import { describeAmount } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { decideRescue } from '../../../services/records/dayCommands';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { useIsNarrow } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useAppStore, useDerivedState } from '../../../store/AppContext';
import type { AppState } from '../../../store/types';
import { useHabitPalette } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

const MESSAGE_KEYS = { once: 'messageOnce', count: 'messageCount', minutes: 'message' } as const;

function listOffers({ isRescueTime, summaries, rescueDecisions }: AppState) {
  if (!isRescueTime) return [];
  return summaries.flatMap((summary) => {
    const { habit, streaks } = summary;
    const rescueTarget = rescueDecisions.has(habit.id) ? null : getOfferedRescueTarget(summary);
    return rescueTarget === null ? [] : [{ habit, rescueTarget, streak: streaks.current }];
  });
}

type Offer = ReturnType<typeof listOffers>[number];

function RescueOffer({ habit, rescueTarget, streak }: Offer) {
  const localization = useLocalization();
  const { t } = localization;
  const runCommand = useAppStore((state) => state.runCommand);
  const amount = describeAmount(localization, habit, habit.goalType, rescueTarget);
  const saveDecision = (decision: RescueDecision) =>
    void runCommand(decideRescue(habit.id, decision));

  return (
    <View style={styles.offer}>
      <Text variant="label" tone="secondaryText">
        {t(`today.rescue.${MESSAGE_KEYS[habit.goalType]}`, { amount, name: habit.name, streak })}
      </Text>
      <View style={styles.actions}>
        <Button
          label={
            habit.goalType === 'once'
              ? t('today.rescue.acceptOnce')
              : t('today.rescue.accept', { amount })
          }
          colour={habit.colour}
          isCompact
          onPress={() => saveDecision('accepted')}
        />
        <Button
          label={t('today.rescue.dismiss')}
          variant="plain"
          isCompact
          onPress={() => saveDecision('dismissed')}
        />
      </View>
    </View>
  );
}

function RescueCard({ offers, colour }: { offers: Offer[]; colour: string }) {
  const { t } = useLocalization();
  const palette = useHabitPalette(colour);
  const isNarrow = useIsNarrow();
  const weekday = useAppStore((state) => getWeekday(state.today));
  return (
    <Card
      aria-live="polite"
      style={[styles.card, { backgroundColor: palette.tint, borderColor: palette.progress }]}
    >
      {!isNarrow && <Icon name="lifebuoy" colour={palette.text} />}
      <View style={styles.content}>
        <Text role="heading" variant="title">
          {t(`today.rescue.titles.weekday${weekday}`)}
        </Text>
        {offers.map((offer) => (
          <RescueOffer key={offer.habit.id} {...offer} />
        ))}
      </View>
    </Card>
  );
}

export function RescueBanner(): ReactElement | null {
  const offers = useDerivedState(listOffers);
  return offers[0] ? <RescueCard offers={offers} colour={offers[0].habit.colour} /> : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  content: { flex: 1, gap: SPACING.xs },
  offer: { gap: SPACING.md, paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
