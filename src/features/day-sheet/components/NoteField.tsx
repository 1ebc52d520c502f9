import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../domain/records';
import { countCharacters } from '../../../domain/text';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Text } from '../../../shared/components/Text';
import { TextField } from '../../../shared/components/TextField';
import { SPACING } from '../../../theme/tokens';
import type { Draft } from '../hooks/useDraft';

const MAX_INPUT_HEIGHT = 132;

interface NoteFieldProps {
  draft: Draft;
  /** Typing before the stored note is loaded would replace it unseen. */
  isLoaded: boolean;
  onFocusChange(isFocused: boolean): void;
}

export function NoteField({ draft, isLoaded, onFocusChange }: NoteFieldProps): ReactElement {
  const { t, formatNumber } = useLocalization();
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="overline" tone="secondaryText">
          {t('daySheet.note')}
        </Text>
        <Text variant="small" tone={draft.isValid ? 'secondaryText' : 'dangerText'} isTabular>
          {formatNumber(countCharacters(draft.text))}/{formatNumber(LIMITS.noteLength)}
        </Text>
      </View>
      <TextField
        InputComponent={BottomSheetTextInput}
        label={t('daySheet.note')}
        placeholder={isLoaded ? t('daySheet.notePlaceholder') : undefined}
        multiline
        editable={isLoaded}
        value={draft.text}
        error={draft.error}
        onChangeText={draft.setText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => {
          onFocusChange(false);
          void draft.save();
        }}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
