import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { DayIndex } from '../../../domain/calendar';
import { getDayProgress } from '../../../domain/dayProgress';
import type { EntryEdit } from '../../../domain/entryEdits';
import type { Timeline } from '../../../domain/timeline';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { editEntry } from '../../../services/records/dayCommands';
import { Button } from '../../../shared/components/Button';
import { NotesFailure } from '../../../shared/components/NotesFailure';
import { useAppStore } from '../../../store/AppContext';
import { useNotes } from '../../../store/useNotes';
import { useNoteDraft, useValueDraft } from '../hooks/useDayDrafts';
import { DayActions } from './DayActions';
import { DoneToggle } from './DoneToggle';
import { NoteField } from './NoteField';
import { ValueStepper } from './ValueStepper';

/** In a lower window, the value controls and the note do not both fit above the keyboard. */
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
  const [shouldFocusValue, setShouldFocusValue] = useState(focusValue);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLowWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const showsOnlyNote = isNoteFocused && isKeyboardVisible && isLowWindow;
  const { goalType } = progress.goal;
  const canStartTimer = goalType === 'minutes' && day === timeline.today && !habit.archived;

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

  async function startTimer() {
    if (await saveAndClose()) navigation.navigate('Timer', { habitId: habit.id });
  }

  function handleNoteFocusChange(isFocused: boolean) {
    setIsNoteFocused(isFocused);
    // The value field remounts after `showsOnlyNote`, and must not take the focus again.
    setShouldFocusValue(false);
  }

  const controlProps = { habit, progress, onEdit: (edit: EntryEdit) => void applyEdit(edit) };
  return (
    <>
      {!showsOnlyNote && (
        <>
          {habit.mode === 'build' && goalType === 'once' ? (
            <DoneToggle {...controlProps} />
          ) : (
            <ValueStepper
              {...controlProps}
              draft={valueDraft}
              autoFocus={shouldFocusValue && goalType !== 'once'}
            />
          )}
          <DayActions
            {...controlProps}
            onStartTimer={canStartTimer ? () => void startTimer() : undefined}
          />
        </>
      )}
      {notes.isError && <NotesFailure onRetry={() => void notes.refetch()} />}
      <NoteField
        draft={noteDraft}
        isLoaded={notes.data !== undefined}
        onFocusChange={handleNoteFocusChange}
      />
      <Button label={t('common.done')} colour={habit.colour} onPress={() => void saveAndClose()} />
    </>
  );
}
