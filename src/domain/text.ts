/** Counts Unicode code points after trimming, as every length limit does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Trims `text` and cuts it to `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('').trimEnd();
}
