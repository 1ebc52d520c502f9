import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, Pressable, View } from 'react-native';

import { archiveHabit, findPauseOn } from '../../../domain/pauses';
import type { Habit } from '../../../domain/records';
import { describeSchedule } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits } from '../../../services/records/habitCommands';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppStore } from '../../../store/AppContext';
import { createThemedStyles, useColours } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { HabitLabel } from './HabitLabel';

const DRAG_DELAY_MILLISECONDS = 120;
const MOVE_ACTIONS = [
  { name: 'moveUp', offset: -1 },
  { name: 'moveDown', offset: 1 },
] as const;

interface ActiveHabitRowProps {
  habit: Habit;
  index: number;
  habitCount: number;
  isDragging: boolean;
  onDragStart(): void;
  onMove(fromIndex: number, toIndex: number): Promise<boolean>;
}

export function ActiveHabitRow(props: ActiveHabitRowProps): ReactElement {
  const { habit, index, habitCount, isDragging, onDragStart, onMove } = props;
  const styles = useStyles();
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const { secondaryText } = useColours();
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const isPaused = useAppStore((state) => findPauseOn(habit, state.today) !== undefined);
  const runCommand = useAppStore((state) => state.runCommand);
  const showMessage = useAppStore((state) => state.showMessage);
  const moveActions = MOVE_ACTIONS.filter(
    ({ offset }) => index + offset >= 0 && index + offset < habitCount,
  );
  const detail = isPaused ? t('today.paused') : describeSchedule(localization, habit, firstWeekday);

  async function handleMoveAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
    if (action === undefined || !(await onMove(index, index + action.offset))) return;
    AccessibilityInfo.announceForAccessibility(
      t('manageHabits.moved', {
        name: habit.name,
        position: index + action.offset + 1,
        habitCount,
      }),
    );
  }

  async function handleArchive() {
    if (!(await runCommand(changeHabits([habit.id], archiveHabit)))) return;
    // Unarchiving would also end the pauses that the habit had, so Undo restores them instead.
    const undoArchive = changeHabits([habit.id], (stored) => ({
      ...stored,
      archived: false,
      pauses: habit.pauses,
    }));
    showMessage({
      text: t('manageHabits.archivedMessage', { name: habit.name }),
      action: { label: t('common.undo'), onPress: () => void runCommand(undoArchive) },
    });
  }

  return (
    <View style={styles.cell}>
      <Card style={[styles.card, isDragging && styles.dragging]}>
        <Pressable
          aria-hidden
          testID="drag-handle"
          delayLongPress={DRAG_DELAY_MILLISECONDS}
          onLongPress={onDragStart}
          style={styles.handle}
        >
          <Icon name="drag-vertical" size={24} colour={secondaryText} />
        </Pressable>
        <Touchable
          aria-label={`${habit.name}, ${detail}`}
          accessibilityHint={t('manageHabits.editHint')}
          accessibilityActions={moveActions.map(({ name }) => ({
            name,
            label: t(`manageHabits.${name}`),
          }))}
          onAccessibilityAction={handleMoveAction}
          onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
          onLongPress={onDragStart}
          style={styles.label}
        >
          <HabitLabel habit={habit} detail={detail} />
        </Touchable>
        <IconButton
          icon="archive-arrow-down-outline"
          label={t('manageHabits.archiveHabit', { name: habit.name })}
          colour={secondaryText}
          onPress={handleArchive}
        />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  cell: { paddingBottom: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.sm },
  dragging: { borderColor: colours.accentText, backgroundColor: colours.raisedFill },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1, paddingVertical: SPACING.sm },
}));
