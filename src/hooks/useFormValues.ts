import {
  useFormState,
  useWatch,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';

export interface FormValues<Values extends FieldValues> {
  values: Values;
  errors: FieldErrors<Values>;
  /** Marks the field as edited, and validates it again once a submission has been attempted. */
  setField: <Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) => void;
}

/** Subscribes to a whole form whose fields depend on each other. Every field needs a default. */
export function useFormValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): FormValues<Values> {
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const { errors, isSubmitted } = useFormState({ control });

  return {
    values,
    errors,
    setField(name, value) {
      form.setValue(name, value, { shouldDirty: true });
      if (isSubmitted) void form.trigger();
    },
  };
}
