import type { UseQueryResult } from '@tanstack/react-query';

import type { DayIndex } from '../domain/calendar';
import { loadNotes } from '../services/records/queries';
import { useRecordsQuery } from './useRecordsQuery';

/** Reads the habit's non-empty notes by day. */
export function useNotes(habitId: string): UseQueryResult<Map<DayIndex, string>> {
  return useRecordsQuery({
    queryKey: ['notes', habitId],
    query: (repositories) => loadNotes(repositories, habitId),
    isAffectedBy: ({ saved }) => saved.notes.some((note) => note.habitId === habitId),
  });
}
