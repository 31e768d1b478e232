import useFormatters from './useFormatters';

/** Wraps `submitValues` so that an error whose code is in `fieldNamesByCode` shows beside that field of `form`. */
export default function useFieldErrors(form, fieldNamesByCode, submitValues) {
  const { formatError } = useFormatters();
  return async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      const fieldName = fieldNamesByCode[error.code];
      if (!fieldName) throw error;
      form.setError(fieldName, { message: formatError(error) });
    }
  };
}
