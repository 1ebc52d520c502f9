import { isEqual } from 'es-toolkit';
import {
  type FieldErrors,
  type ResolverResult,
  set,
  useForm,
  type UseFormHandleSubmit,
  useWatch,
} from 'react-hook-form';

import type { HabitDraft } from '../../../domain/records';
import { editorSchema, type EditorValues, normalizeDraft } from '../editorForm';

/** What each section of the editor receives. */
export interface DraftFields {
  draft: HabitDraft;
  errors: FieldErrors<HabitDraft>;
  onChange(fields: Partial<HabitDraft>): void;
}

interface EditorForm {
  values: EditorValues;
  draftFields: DraftFields;
  hasTooManyReminders: boolean;
  /** Whether saving would store anything new. */
  hasChanges: boolean;
  /** The form was submitted, and a field is still invalid. */
  hasSubmitErrors: boolean;
  setReminderTimes(times: string[]): void;
  setApplyToPastDays(applyToPastDays: boolean): void;
  handleSubmit: UseFormHandleSubmit<EditorValues>;
}

/** Their rules involve other fields. An empty name is no error until it is edited or saved. */
const DEPENDENT_FIELDS = [
  'draft.target',
  'draft.unit',
  'draft.weekdays',
  'draft.rescueTarget',
] as const;

function normalizeValues(values: EditorValues): EditorValues {
  return { ...values, draft: normalizeDraft(values.draft) };
}

/** Returns the parsed values, or an error at the path of each of the schema's issues. */
function validateValues(values: EditorValues): ResolverResult<EditorValues> {
  const result = editorSchema.safeParse(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors: FieldErrors<EditorValues> = {};
  for (const { path, code } of result.error.issues) set(errors, path.join('.'), { type: code });
  return { values: {}, errors };
}

export function useEditorForm(initialValues: EditorValues): EditorForm {
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm<EditorValues>({
    defaultValues: initialValues,
    resolver: validateValues,
  });
  const [draft, reminderTimes, applyToPastDays] = useWatch({
    control,
    name: ['draft', 'reminderTimes', 'applyToPastDays'],
  });
  const values = { draft, reminderTimes, applyToPastDays };
  const { errors, submitCount } = formState;

  function changeDraft(fields: Partial<HabitDraft>) {
    setValue('draft', { ...getValues('draft'), ...fields });
    void trigger('name' in fields ? 'draft.name' : DEPENDENT_FIELDS);
  }

  return {
    values,
    draftFields: { draft, errors: errors.draft ?? {}, onChange: changeDraft },
    hasTooManyReminders: errors.reminderTimes !== undefined,
    hasChanges: !isEqual(normalizeValues(values), normalizeValues(initialValues)),
    hasSubmitErrors: submitCount > 0 && Object.keys(errors).length > 0,
    setReminderTimes: (times) => setValue('reminderTimes', times, { shouldValidate: true }),
    setApplyToPastDays: (value) => setValue('applyToPastDays', value),
    handleSubmit,
  };
}
