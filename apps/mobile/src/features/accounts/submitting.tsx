import { Refusal } from '@seller-console/domain';
import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, Notice } from '@/components';
import { showRefusal } from '@/components/fields';
import { messageOf } from '@/services/i18n';

/** Validates, then runs `work`. A failure goes beside its fields or, if it names none, to `Submit`. */
export function submitterOf<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  work: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const submit = form.handleSubmit((values) =>
    work(values).catch((error: unknown) => {
      if (error instanceof Refusal && error.fields) showRefusal(form, error);
      else form.setError('root', { message: messageOf(error) });
    }),
  );
  return async () => void (await submit());
}

/** The form's main button, under the reason for its last failure. */
export function Submit<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
  label: string;
  onPress(): unknown;
}): ReactElement {
  const { control, label, onPress } = props;
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root && <Notice tone="red" icon="alert-circle-outline" message={errors.root.message} />}
      <Button kind="accent" label={label} busy={isSubmitting} onPress={onPress} />
    </>
  );
}
