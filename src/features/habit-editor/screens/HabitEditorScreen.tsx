import { type ReactElement, useState } from 'react';

import { type HabitDraft, habitDraftSchema } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppStore, useHabitSummary, useServices } from '../../../store/AppContext';
import { HabitEditor } from '../components/HabitEditor';
import { MissingHabitContent } from '../components/MissingHabitContent';
import { createDefaultDraft, createEditorValues } from '../editorForm';

function NewHabitEditor({ draft }: { draft: Partial<HabitDraft> | undefined }) {
  const { habits } = useServices();
  const [initialValues] = useState(() => {
    const { today, summaries } = habits.state.getState();
    const usedColours = summaries.map(({ habit }) => habit.colour);
    return createEditorValues({ ...createDefaultDraft(today, usedColours), ...draft }, []);
  });
  return <HabitEditor initialValues={initialValues} summary={null} isDeleted={false} />;
}

function StoredHabitEditor({ habitId }: { habitId: string }) {
  const summary = useHabitSummary(habitId);
  const reminderTimes = useAppStore((state) => state.reminderTimesByHabitId.get(habitId));
  // The form starts from the habit as it was on opening, so that sync cannot replace what is typed.
  const [initial] = useState(
    () =>
      summary && {
        summary,
        values: createEditorValues(habitDraftSchema.parse(summary.habit), reminderTimes ?? []),
      },
  );
  if (initial === undefined) return <MissingHabitContent />;
  return (
    <HabitEditor
      initialValues={initial.values}
      summary={summary ?? initial.summary}
      isDeleted={summary === undefined}
    />
  );
}

export function HabitEditorScreen({ route }: ScreenProps<'HabitEditor'>): ReactElement {
  const { habitId, draft } = route.params;
  const { t } = useLocalization();
  const title = t(habitId === undefined ? 'editor.newTitle' : 'editor.editTitle');
  return (
    <Screen header={<ScreenHeader title={title} backIcon="close" />} isScrollable={false}>
      {habitId === undefined ? (
        <NewHabitEditor draft={draft} />
      ) : (
        <StoredHabitEditor key={habitId} habitId={habitId} />
      )}
    </Screen>
  );
}
