import { Refusal } from '@seller-console/domain';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormSetError,
} from 'react-hook-form';
import { toast } from '@/services/toast';

interface BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children(field: {
    value: FieldPathValue<Values, Name>;
    onChange(value: FieldPathValue<Values, Name>): void;
    error?: string;
  }): ReactElement;
}

/** Ties any field to a react-hook-form value and its error. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: BoundProps<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

/** Puts a refusal beside the fields that it names, or in a toast if the form has none of them. */
export function showRefusal<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values>; getValues(): Values },
  error: unknown,
): void {
  const faults = Object.entries((error instanceof Refusal && error.fields) || {}).filter(
    ([name]) => name in form.getValues(),
  );
  faults.forEach(([name, message]) => form.setError(name as FieldPath<Values>, { message }));
  if (faults.length === 0) toast.error(error);
}
