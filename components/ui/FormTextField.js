import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`. */
export default function FormTextField({ control, name, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
