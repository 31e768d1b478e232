import { get, set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import translateIssue from '../utils/translateIssue';

/** A react-hook-form form that validates with the zod `schema` that the server also uses. */
export default function useSchemaForm(schema, defaultValues) {
  const { t } = useTranslation();

  function resolveValues(values) {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors = {};
    for (const issue of result.error.issues) {
      const fieldName = issue.path.join('.') || 'form';
      const message = translateIssue(t, issue, get(values, fieldName));
      if (!get(errors, fieldName)) set(errors, fieldName, { type: issue.code, message });
    }
    return { values: {}, errors };
  }

  return useForm({ defaultValues, resolver: resolveValues });
}
