import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds the field `component` to `name` in `form`. With `isOptional`, empty text becomes null. */
export default function FormField({ form, name, component: Field = TextField, isOptional = false, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      value={field.value}
      onChange={(value) => field.onChange(isOptional && value === '' ? null : value)}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
