import { deburr } from 'es-toolkit';

import type { DayIndex } from './calendar';

/** Notes without case or accents, latest day first. */
export type NoteIndex = readonly { day: DayIndex; normalizedText: string }[];

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Indexes the notes up to `today`. */
export function buildNoteIndex(notes: ReadonlyMap<DayIndex, string>, today: DayIndex): NoteIndex {
  return [...notes]
    .filter(([day]) => day <= today)
    .map(([day, text]) => ({ day, normalizedText: normalizeText(text) }))
    .sort((first, second) => second.day - first.day);
}

/** Returns the days whose note contains every word of `query`. An empty query matches all. */
export function searchNotes(index: NoteIndex, query: string): DayIndex[] {
  const words = normalizeText(query).split(/\s+/);
  return index
    .filter(({ normalizedText }) => words.every((word) => normalizedText.includes(word)))
    .map(({ day }) => day);
}
