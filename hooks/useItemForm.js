import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

/** A react-hook-form form for fields that change together. `errors` maps a field's name to its message. */
export default function useItemForm(schema, defaultValues) {
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control });

  // A change to one field can clear the error of another, so the whole form is validated again.
  function changeValues(changes) {
    for (const [name, value] of Object.entries(changes)) setValue(name, value, { shouldDirty: true });
    if (isSubmitted) trigger();
  }

  return {
    control,
    values,
    errors: Object.fromEntries(Object.entries(errors).map(([name, error]) => [name, error.message])),
    isDirty,
    changeValues,
    handleSubmit,
  };
}
