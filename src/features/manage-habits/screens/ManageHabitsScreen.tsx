import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';
import { ActiveHabitRow } from '../components/ActiveHabitRow';
import { ArchivedHabits } from '../components/ArchivedHabits';
import { NoHabitsYet } from '../components/NoHabitsYet';
import { useHabitOrder } from '../hooks/useHabitOrder';

/** Leaves horizontal swipes to the navigator's back gesture. */
const DRAG_ACTIVATION_DISTANCE = 8;
/** The list accepts no touch until this spring settles, and the default one takes seconds. */
const DROP_SPRING = { mass: 0.3, stiffness: 600, damping: 26, energyThreshold: 1e-4 };

export function ManageHabitsScreen(): ReactElement {
  const { t } = useLocalization();
  const { reportError } = useServices();
  const insets = useSafeAreaInsets();
  const { activeHabits, archivedHabits, moveHabit } = useHabitOrder();
  const header = <ScreenHeader title={t('manageHabits.title')} />;

  if (activeHabits.length + archivedHabits.length === 0) {
    return (
      <Screen header={header}>
        <NoHabitsYet title={t('today.empty.title')} message={t('manageHabits.emptyMessage')} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <DraggableFlatList
        data={activeHabits}
        keyExtractor={(habit) => habit.id}
        renderItem={({ item, drag, isActive }) => (
          <ActiveHabitRow
            habit={item}
            index={activeHabits.indexOf(item)}
            habitCount={activeHabits.length}
            isDragging={isActive}
            onDragStart={drag}
            onMove={moveHabit}
          />
        )}
        onDragBegin={() => void selectionAsync().catch(reportError)}
        onDragEnd={({ from, to }) => void (from !== to && moveHabit(from, to))}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_SPRING}
        ListHeaderComponent={
          <Text variant="caption" tone="secondaryText" style={styles.hint}>
            {t(activeHabits.length > 0 ? 'manageHabits.reorderHint' : 'manageHabits.allArchived')}
          </Text>
        }
        ListFooterComponent={<ArchivedHabits habits={archivedHabits} />}
        containerStyle={styles.list}
        style={styles.fullHeight}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  fullHeight: { height: '100%' },
  content: { paddingHorizontal: SPACING.lg },
  hint: { padding: SPACING.xs, paddingBottom: SPACING.md },
});
