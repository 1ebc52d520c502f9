import { CommonActions } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { isRejudgingEdit } from '../../../domain/habitEdits';
import type { HabitSummary } from '../../../domain/summary';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { createHabit, editHabit } from '../../../services/records/habitCommands';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Notice } from '../../../shared/components/Notice';
import { FieldError } from '../../../shared/components/TextField';
import { useAppStore } from '../../../store/AppContext';
import type { EditorValues } from '../editorForm';
import { useEditorExit } from '../hooks/useEditorExit';
import { useEditorForm } from '../hooks/useEditorForm';
import { ColourFields } from './ColourFields';
import { FormLayout } from './FormLayout';
import { GoalFields } from './GoalFields';
import { IdentityFields } from './IdentityFields';
import { MissingHabitContent } from './MissingHabitContent';
import { MoreFields } from './MoreFields';
import { PastDaysSwitch } from './PastDaysSwitch';
import { RejudgeDialog } from './RejudgeDialog';
import { ReminderFields } from './ReminderFields';
import { ScheduleFields } from './ScheduleFields';
import { DeleteButton, PauseAndArchiveRows } from './StoredHabitActions';

interface HabitEditorProps {
  initialValues: EditorValues;
  /** The stored habit, or null for a new one. */
  summary: HabitSummary | null;
  /** The stored habit has been deleted since the editor opened. */
  isDeleted: boolean;
}

export function HabitEditor({ initialValues, summary, isDeleted }: HabitEditorProps): ReactElement {
  const { t } = useLocalization();
  const today = useAppStore((state) => state.today);
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const form = useEditorForm(initialValues);
  const { values, draftFields, hasChanges } = form;
  const exit = useEditorExit(hasChanges && !isDeleted);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const goalOffsetRef = useRef(0);
  const animated = !useReducedMotion();
  const [isExpanded, setIsExpanded] = useState(false);
  const [unconfirmedValues, setUnconfirmedValues] = useState<EditorValues | null>(null);

  function saveHabit(validValues: EditorValues) {
    setUnconfirmedValues(null);
    const command = summary
      ? editHabit(summary.habit.id, validValues)
      : createHabit(validValues.draft, validValues.reminderTimes);
    void exit.writeAndLeave(command, CommonActions.goBack());
  }

  function confirmOrSave(validValues: EditorValues) {
    const needsConfirmation = summary !== null && isRejudgingEdit(summary.habit, validValues.draft);
    if (needsConfirmation) setUnconfirmedValues(validValues);
    else saveHabit(validValues);
  }

  // What was just added to the form is laid out in the next frame.
  function scrollToEnd() {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated }));
  }

  function expandAndScroll() {
    setIsExpanded(true);
    scrollToEnd();
  }

  function scrollToFirstError({ draft = {} }: FieldErrors<EditorValues>) {
    const scrollToOffset = (y: number) => scrollRef.current?.scrollTo({ y, animated });
    if (draft.name) scrollToOffset(0);
    else if (draft.target || draft.unit || draft.weekdays) scrollToOffset(goalOffsetRef.current);
    else if (draft.rescueTarget) expandAndScroll();
    else scrollToEnd();
  }

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit(confirmOrSave, scrollToFirstError)();
  }

  if (isDeleted && exit.status !== 'writing') return <MissingHabitContent />;

  const storedHabit = summary && { habit: summary.habit, writeAndLeave: exit.writeAndLeave };
  const footer = (
    <>
      {exit.status === 'failed' && (
        <Notice
          kind="error"
          title={t('common.saveFailed')}
          message={t('editor.errors.saveFailed')}
        />
      )}
      {form.hasSubmitErrors && <FieldError message={t('editor.errors.checkFields')} />}
      <Button
        label={t('common.save')}
        colour={values.draft.colour}
        isBusy={exit.status === 'writing'}
        onPress={submitForm}
      />
    </>
  );

  return (
    <>
      <FormLayout scrollRef={scrollRef} footer={footer}>
        <IdentityFields {...draftFields} />
        <ColourFields {...draftFields} />
        <View
          testID="goal-fields"
          onLayout={({ nativeEvent }) => (goalOffsetRef.current = nativeEvent.layout.y)}
        >
          <GoalFields {...draftFields} initialDraft={initialValues.draft} />
        </View>
        <ScheduleFields {...draftFields} firstWeekday={firstWeekday} />
        {summary && (
          <PastDaysSwitch summary={summary} values={values} onChange={form.setApplyToPastDays} />
        )}
        <ReminderFields
          times={values.reminderTimes}
          hasTooMany={form.hasTooManyReminders}
          onChange={form.setReminderTimes}
          onPermissionSettled={() => {
            // A permission notice may have appeared below the visible part.
            if (!isExpanded) scrollToEnd();
          }}
        />
        <MoreFields
          {...draftFields}
          today={today}
          firstWeekday={firstWeekday}
          isExpanded={isExpanded}
          onToggle={isExpanded ? () => setIsExpanded(false) : expandAndScroll}
          storedHabitRows={
            storedHabit && <PauseAndArchiveRows {...storedHabit} hasChanges={hasChanges} />
          }
        />
        {storedHabit && <DeleteButton {...storedHabit} />}
      </FormLayout>
      {summary && unconfirmedValues && (
        <RejudgeDialog
          summary={summary}
          values={unconfirmedValues}
          onConfirm={() => saveHabit(unconfirmedValues)}
          onCancel={() => setUnconfirmedValues(null)}
        />
      )}
      <ConfirmDialog
        isVisible={exit.isConfirmingDiscard}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        cancelLabel={t('editor.discard.cancel')}
        isDestructive
        onConfirm={exit.discardChanges}
        onCancel={exit.keepEditing}
      />
    </>
  );
}
