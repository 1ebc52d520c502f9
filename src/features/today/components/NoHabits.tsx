import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { HabitDraft } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { GridIllustration } from '../../../shared/grid/GridIllustration';
import { useAppStore } from '../../../store/AppContext';
import { SPACING, SWATCHES } from '../../../theme/tokens';

type StarterIdea = Partial<HabitDraft> & { name: string; icon: IconName; colour: string };

function listStarterIdeas(t: TFunction): StarterIdea[] {
  return [
    {
      name: t('today.ideas.water'),
      icon: 'water',
      colour: SWATCHES.sky,
      goalType: 'count',
      target: 8,
      unit: t('today.ideas.waterUnit'),
    },
    {
      name: t('today.ideas.read'),
      icon: 'book-open-page-variant',
      colour: SWATCHES.violet,
      goalType: 'minutes',
      target: 30,
    },
    {
      name: t('today.ideas.run'),
      icon: 'run',
      colour: SWATCHES.orange,
      scheduleType: 'perWeek',
      perWeek: 3,
    },
    { name: t('today.ideas.noSmoking'), icon: 'smoking-off', colour: SWATCHES.teal, mode: 'quit' },
  ];
}

export function NoHabits(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  // Only a first-time subscriber gets a trial, so no habits are on their way.
  const isAwaitingFirstPull = useAppStore(
    (state) => state.sync.isAwaitingFirstPull && !state.hasJustStartedTrial,
  );
  const hasArchivedHabits = useAppStore((state) => state.summaries.length > 0);
  const openEditor = () => navigation.navigate('HabitEditor', {});

  if (hasArchivedHabits) {
    return (
      <EmptyState
        picture={<IconTile icon="archive-outline" colour={SWATCHES.slate} size={64} />}
        title={t('today.allArchived.title')}
        message={t('today.allArchived.message')}
      >
        <Button label={t('today.empty.create')} onPress={openEditor} />
        <Button
          label={t('today.allArchived.manage')}
          variant="secondary"
          onPress={() => navigation.navigate('ManageHabits')}
        />
      </EmptyState>
    );
  }
  if (isAwaitingFirstPull) {
    return (
      <EmptyState
        picture={<ActivityIndicator size="large" aria-label={t('common.loading')} />}
        title={t('today.arriving.title')}
        message={t('today.arriving.message')}
      >
        <Button label={t('today.empty.create')} variant="secondary" onPress={openEditor} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.centred}>
      <View style={styles.group}>
        <EmptyState
          picture={<GridIllustration columnCount={13} width={200} />}
          title={t('today.empty.title')}
          message={t('today.empty.message')}
        >
          <Button label={t('today.empty.create')} onPress={openEditor} />
        </EmptyState>
        <Text role="heading" variant="overline" tone="secondaryText" isCentred>
          {t('today.empty.ideas')}
        </Text>
        <View style={styles.ideas}>
          {listStarterIdeas(t).map((draft) => (
            <Chip
              key={draft.name}
              label={draft.name}
              icon={draft.icon}
              iconColour={draft.colour}
              onPress={() => navigation.navigate('HabitEditor', { draft })}
            />
          ))}
        </View>
        <Button
          label={t('today.empty.import')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  group: { gap: SPACING.md },
  ideas: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
