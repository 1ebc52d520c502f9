import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { useAppStore, useServices } from '../../../store/AppContext';

interface DraftOptions {
  /** Identifies the field, habit and day. It must not change while the hook is mounted. */
  fieldKey: string;
  storedText: string;
  /** Returns the message for invalid text, or undefined. */
  validateText(text: string): string | undefined;
  /** Writes valid text, and resolves once `storedText` reflects it. Returns whether it succeeded. */
  writeText(text: string): Promise<boolean>;
}

export interface Draft {
  text: string;
  error: string | undefined;
  isValid: boolean;
  setText(text: string): void;
  /** Writes what was typed, if anything. Returns whether nothing is left unsaved. */
  save(): Promise<boolean>;
  discard(): void;
}

/**
 * Holds what is typed into one field, and saves it when the app leaves the foreground or the field
 * unmounts. An untouched field follows `storedText` and writes nothing.
 */
export function useDraft({ fieldKey, storedText, validateText, writeText }: DraftOptions): Draft {
  const { t } = useLocalization();
  const { lifecycle } = useServices();
  const showMessage = useAppStore((state) => state.showMessage);
  const unsavedText = useAppStore((state) => state.unsavedTexts[fieldKey]);
  const setUnsavedText = useAppStore((state) => state.setUnsavedText);
  const [typed, setTyped] = useState(
    unsavedText === undefined ? undefined : { text: unsavedText, isSaved: false },
  );
  const pendingText = useRef(unsavedText);

  // Saving trims, so saved text stays as typed until the stored text changes to something else.
  const showsTypedText =
    typed !== undefined && (!typed.isSaved || typed.text.trim() === storedText);
  const text = showsTypedText ? typed.text : storedText;
  const validationError = validateText(text);

  function setText(nextText: string) {
    pendingText.current = nextText;
    setTyped({ text: nextText, isSaved: false });
  }

  function discard() {
    pendingText.current = undefined;
    setTyped(undefined);
    setUnsavedText(fieldKey, undefined);
  }

  async function save() {
    const textToSave = pendingText.current;
    if (textToSave === undefined) return true;
    const isSaved = validateText(textToSave) === undefined && (await writeText(textToSave));
    if (isSaved && pendingText.current === textToSave) {
      pendingText.current = undefined;
      setTyped({ text: textToSave, isSaved });
    }
    setUnsavedText(fieldKey, isSaved ? undefined : textToSave);
    return isSaved;
  }

  const saveOnBackground = useEffectEvent(save);
  const saveOnUnmount = useEffectEvent(() => {
    if (validationError)
      showMessage({ text: t('daySheet.closedUnsaved', { reason: validationError }) });
    void save();
  });
  useEffect(
    () =>
      lifecycle.subscribe((status) => {
        if (status !== 'active') void saveOnBackground();
      }),
    [lifecycle],
  );
  useEffect(() => () => saveOnUnmount(), []);

  const saveError = text === unsavedText ? t('daySheet.notSaved') : undefined;
  return {
    text,
    error: validationError ?? saveError,
    isValid: !validationError,
    setText,
    save,
    discard,
  };
}
