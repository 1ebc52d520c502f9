import type { SliceCreator } from '../types';

export interface UnsavedTextsSlice {
  /** Typed text that could not be saved, by field key. It outlives the screen that it was typed in. */
  unsavedTexts: Readonly<Record<string, string | undefined>>;
  setUnsavedText(fieldKey: string, text: string | undefined): void;
}

export const createUnsavedTextsSlice: SliceCreator<UnsavedTextsSlice> = (_services, set, get) => ({
  unsavedTexts: {},
  setUnsavedText: (fieldKey, text) =>
    set({ unsavedTexts: { ...get().unsavedTexts, [fieldKey]: text } }),
});
