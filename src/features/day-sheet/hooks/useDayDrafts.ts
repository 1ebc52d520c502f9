import type { UseQueryResult } from '@tanstack/react-query';

import type { DayIndex } from '../../../domain/calendar';
import { entrySchema, LIMITS, noteSchema } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { editEntry, saveNote } from '../../../services/records/dayCommands';
import { useAppStore } from '../../../store/AppContext';
import { type Draft, useDraft } from './useDraft';

/** An empty field means 0. */
export function useValueDraft(habitId: string, day: DayIndex, storedValue: number): Draft {
  const { t } = useLocalization();
  const runCommand = useAppStore((state) => state.runCommand);
  return useDraft({
    fieldKey: `value_${habitId}_${day}`,
    storedText: String(storedValue),
    validateText: (text) =>
      /^\d*$/.test(text.trim()) && entrySchema.shape.value.safeParse(Number(text)).success
        ? undefined
        : t('daySheet.invalidValue', { max: LIMITS.entryValue }),
    writeText: (text) =>
      runCommand(editEntry(habitId, { type: 'setValue', value: Number(text) }, day)),
  });
}

export function useNoteDraft(
  habitId: string,
  day: DayIndex,
  notes: UseQueryResult<Map<DayIndex, string>>,
): Draft {
  const { t } = useLocalization();
  const runCommand = useAppStore((state) => state.runCommand);
  return useDraft({
    fieldKey: `note_${habitId}_${day}`,
    storedText: notes.data?.get(day) ?? '',
    validateText: (text) =>
      noteSchema.shape.text.safeParse(text).success
        ? undefined
        : t('daySheet.noteTooLong', { max: LIMITS.noteLength }),
    async writeText(text) {
      const isSaved = await runCommand(saveNote(habitId, day, text));
      if (isSaved) await notes.refetch({ cancelRefetch: false });
      return isSaved;
    },
  });
}
