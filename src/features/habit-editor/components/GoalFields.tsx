import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTapIncrement } from '../../../domain/goals';
import { type HabitDraft, LIMITS, MAX_TARGETS } from '../../../domain/records';
import { describeGoal } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Section } from '../../../shared/components/Section';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { FieldError, TextField } from '../../../shared/components/TextField';
import { FIXED_WIDTH_FONT_SCALE, SPACING } from '../../../theme/tokens';
import { getGoalTypeFields, normalizeDraft } from '../editorForm';
import type { DraftFields } from '../hooks/useEditorForm';
import { NumberStepper } from './NumberStepper';
import { RuleSummary } from './RuleSummary';

function TargetFields({ draft, errors, onChange }: DraftFields) {
  const { t } = useLocalization();
  const max = MAX_TARGETS[draft.goalType];
  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <NumberStepper
            label={t(draft.mode === 'quit' ? 'editor.goal.limit' : 'editor.goal.target')}
            value={draft.target}
            max={max}
            step={getTapIncrement(draft.goalType)}
            isInvalid={errors.target !== undefined}
            onChange={(target) => onChange({ target })}
          />
        </View>
        <View style={styles.column}>
          {draft.goalType === 'count' ? (
            <TextField
              label={t('editor.goal.unit')}
              placeholder={t('editor.goal.unit')}
              value={draft.unit ?? ''}
              error={errors.unit && t('editor.errors.tooLong', { count: LIMITS.unitLength })}
              autoCapitalize="none"
              returnKeyType="done"
              maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
              style={styles.unit}
              onChangeText={(unit) => onChange({ unit })}
            />
          ) : (
            <Text tone="secondaryText" style={styles.minutes}>
              {t('editor.goal.minutesADay', { count: draft.target || 0 })}
            </Text>
          )}
        </View>
      </View>
      <FieldError message={errors.target && t('editor.errors.range', { max })} />
    </>
  );
}

interface GoalFieldsProps extends DraftFields {
  initialDraft: HabitDraft;
}

export function GoalFields({ initialDraft, ...fields }: GoalFieldsProps): ReactElement {
  const { draft, errors, onChange } = fields;
  const localization = useLocalization();
  const { t } = localization;
  const isQuit = draft.mode === 'quit';
  const isOnce = draft.goalType === 'once';
  const hasLimit = isQuit && !isOnce && errors.target === undefined && !Number.isNaN(draft.target);
  return (
    <Section
      title={t('editor.goal.title')}
      footnote={isQuit && isOnce ? t('editor.goal.noSlipHint') : undefined}
    >
      <SegmentedControl
        label={t('editor.goal.title')}
        options={[
          { value: 'once', label: t(isQuit ? 'habit.goal.none' : 'editor.goal.once') },
          { value: 'count', label: t('editor.goal.count') },
          { value: 'minutes', label: t('editor.goal.minutes') },
        ]}
        value={draft.goalType}
        onChange={(goalType) => {
          if (goalType !== draft.goalType) onChange(getGoalTypeFields(goalType, initialDraft));
        }}
      />
      {!isOnce && <TargetFields {...fields} />}
      {hasLimit && (
        <RuleSummary
          rule={describeGoal(localization, normalizeDraft(draft), draft)}
          hint={t('editor.goal.limitHint')}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  unit: { paddingVertical: SPACING.sm },
  minutes: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
});
