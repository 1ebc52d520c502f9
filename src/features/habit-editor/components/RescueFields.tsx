import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTapIncrement } from '../../../domain/goals';
import { getRescueTarget } from '../../../domain/rescue';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { ListRow, SwitchRow } from '../../../shared/components/ListRow';
import { FieldError } from '../../../shared/components/TextField';
import { SPACING, SWATCHES } from '../../../theme/tokens';
import type { DraftFields } from '../hooks/useEditorForm';
import { NumberStepper } from './NumberStepper';

export function RescueFields({ draft, errors, onChange }: DraftFields): ReactElement {
  const { t } = useLocalization();
  const row = {
    title: t('editor.rescue.title'),
    icon: 'lifebuoy',
    iconColour: SWATCHES.amber,
  } as const;

  if (draft.goalType === 'once') {
    return (
      <SwitchRow
        {...row}
        subtitle={t('editor.rescue.onceHint')}
        isOn={draft.rescueTarget !== null}
        onChange={(isOn) => onChange({ rescueTarget: isOn ? 1 : null })}
      />
    );
  }

  const max = draft.target || 1;
  return (
    <>
      <ListRow {...row} subtitle={t('editor.rescue.hint')} />
      <View style={styles.fields}>
        <View style={styles.row}>
          <View style={styles.column}>
            <NumberStepper
              label={row.title}
              value={draft.rescueTarget ?? getRescueTarget(draft, draft) ?? 1}
              max={max}
              step={getTapIncrement(draft.goalType)}
              isInvalid={errors.rescueTarget !== undefined}
              onChange={(rescueTarget) => onChange({ rescueTarget })}
            />
          </View>
          <View style={styles.column}>
            {draft.rescueTarget !== null && (
              <Button
                label={t('editor.rescue.automatic')}
                variant="link"
                isCompact
                onPress={() => onChange({ rescueTarget: null })}
              />
            )}
          </View>
        </View>
        <FieldError message={errors.rescueTarget && t('editor.errors.range', { max })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { flex: 1 },
});
