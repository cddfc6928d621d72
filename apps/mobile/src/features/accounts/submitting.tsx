import { Refusal } from '@seller-console/domain';
import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Notice } from '@/components';
import { showRefusal } from '@/components/fields/Bound';
import { messageOf } from '@/services/i18n';

/** Validates, then runs `work`. A failure goes beside its fields or, if it names none, to `FormFault`. */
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

export function FormFault<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="red" icon="alert-circle-outline" message={message} /> : null;
}
