import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { habitDraftSchema } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { TextField } from '../../../shared/components/TextField';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { ColourSpectrum } from './ColourSpectrum';

interface CustomColourPickerProps {
  colour: string;
  onChange(colour: string): void;
}

const PREVIEW_SIZE = 48;

/** Returns `text` as `#RRGGBB`, or null when it is no such colour. The `#` is optional. */
function parseColour(text: string): string | null {
  const colour = text.trim().toUpperCase().replace(/^#?/, '#');
  return habitDraftSchema.shape.colour.safeParse(colour).data ?? null;
}

export function CustomColourPicker({ colour, onChange }: CustomColourPickerProps): ReactElement {
  const { t } = useLocalization();
  const [typed, setTyped] = useState<{ text: string; colour: string } | null>(null);
  // The typed text is discarded once the spectrum or a swatch sets another colour.
  const text = typed?.colour === colour ? typed.text : colour.toUpperCase();

  function handleChangeText(nextText: string) {
    const nextColour = parseColour(nextText) ?? colour;
    setTyped({ text: nextText, colour: nextColour });
    onChange(nextColour);
  }

  return (
    <View style={styles.stack}>
      <ColourSpectrum colour={colour} onChange={onChange} />
      <View style={styles.row}>
        <View style={[styles.preview, { backgroundColor: colour }]} />
        <View style={styles.field}>
          <TextField
            label={t('editor.colour.hex')}
            value={text}
            error={parseColour(text) === null ? t('editor.errors.hex') : undefined}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={handleChangeText}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md, marginTop: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADIUS.input },
  field: { flex: 1 },
});
