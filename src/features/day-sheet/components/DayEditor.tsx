import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TextInput } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { DayIndex } from '../../../domain/calendar';
import { getDayProgress } from '../../../domain/dayProgress';
import type { EntryEdit } from '../../../domain/entryEdits';
import type { Timeline } from '../../../domain/timeline';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { editEntry } from '../../../services/records/dayCommands';
import { Button } from '../../../shared/components/Button';
import { NotesFailure } from '../../../shared/components/NotesFailure';
import { TimerButton } from '../../../shared/components/TimerButton';
import { useAppStore } from '../../../store/AppContext';
import { useHabitTimer } from '../../../store/useHabitTimer';
import { useNotes } from '../../../store/useNotes';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useNoteDraft, useValueDraft } from '../hooks/useDayDrafts';
import { DayActions } from './DayActions';
import { DoneToggle } from './DoneToggle';
import { NoteField } from './NoteField';
import { ValueStepper } from './ValueStepper';

/** The window height, at font scale 1, that fits the value controls and the note above the keyboard. */
const MIN_FULL_LAYOUT_HEIGHT = 820;

interface DayEditorProps {
  timeline: Timeline;
  day: DayIndex;
  focusValue: boolean;
}

/** Edits the value and the note of a day up to today. */
export function DayEditor({ timeline, day, focusValue }: DayEditorProps): ReactElement {
  const { habit } = timeline;
  const { t } = useLocalization();
  const navigation = useNavigation();
  const runCommand = useAppStore((state) => state.runCommand);
  const progress = getDayProgress(timeline, day);
  const notes = useNotes(habit.id);
  const valueDraft = useValueDraft(habit.id, day, progress.value);
  const noteDraft = useNoteDraft(habit.id, day, notes);

  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const showsOnlyNote = isNoteFocused && isKeyboardVisible && isShortWindow;
  const { goalType } = progress.goal;
  const startTimer = useAppStore((state) => state.startTimer);
  const hasTimer = useHabitTimer(habit.id) !== undefined;
  const hasTimerButton = goalType === 'minutes' && day === timeline.today && !habit.archived;

  const valueInputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (focusValue && goalType !== 'once') valueInputRef.current?.focus();
  }, [focusValue, goalType]);

  /** Applies `edit` on top of a typed value, or in place of an invalid one. */
  async function applyEdit(edit: EntryEdit) {
    void Haptics.selectionAsync();
    if (!valueDraft.isValid) valueDraft.discard();
    if (await valueDraft.save()) await runCommand(editEntry(habit.id, edit, day));
  }

  /** Closes the sheet unless something stays unsaved, and returns whether it did. */
  async function saveAndClose() {
    const results = await Promise.all([valueDraft.save(), noteDraft.save()]);
    if (results.includes(false) || !navigation.isFocused()) return false;
    Keyboard.dismiss();
    navigation.goBack();
    return true;
  }

  const controlProps = { habit, progress, onEdit: (edit: EntryEdit) => void applyEdit(edit) };
  return (
    <>
      {!showsOnlyNote && (
        <>
          {habit.mode === 'build' && goalType === 'once' ? (
            <DoneToggle {...controlProps} />
          ) : (
            <ValueStepper {...controlProps} draft={valueDraft} inputRef={valueInputRef} />
          )}
          <DayActions {...controlProps} />
        </>
      )}
      {notes.isError && <NotesFailure onRetry={() => void notes.refetch()} />}
      <NoteField
        draft={noteDraft}
        isLoaded={notes.data !== undefined}
        onFocusChange={setIsNoteFocused}
      />
      {/* One row, so that the sheet has the same height with and without the timer button. */}
      <View style={styles.buttons}>
        {hasTimerButton && (
          <TimerButton
            habitId={habit.id}
            hasTimer={hasTimer}
            onStart={startTimer}
            onBeforeOpen={saveAndClose}
            style={styles.timerButton}
          />
        )}
        <Button
          label={t('common.done')}
          colour={habit.colour}
          onPress={() => void saveAndClose()}
          style={styles.doneButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  timerButton: { flexShrink: 1, borderRadius: RADIUS.button },
  doneButton: { flexGrow: 1 },
});
