/** Counts Unicode code points after trimming, as every length limit does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Trims `text` and cuts it to `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('').trimEnd();
}

/**
 * Replaces each half of a split surrogate pair with U+FFFD. SQLite would store it as invalid UTF-8,
 * which reads back as three characters and can exceed a length limit.
 */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}
