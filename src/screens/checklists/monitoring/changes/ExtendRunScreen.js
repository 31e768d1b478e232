import { createExtensionFormSchema, getExtendedDueAt, getSuggestedDueAt } from '@prumo/domain/checklists';
import { getLocalTime } from '@prumo/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../../../components/fields/DateTimeField';
import FormField from '../../../../components/fields/FormField';
import useFormatters from '../../../../hooks/useFormatters';
import useNow from '../../../../hooks/useNow';
import useSchemaForm from '../../../../hooks/useSchemaForm';
import { extendRun } from '../../../../state/checklists/runActions';
import RunChangeForm from './RunChangeForm';

export default function ExtendRunScreen({ route }) {
  const { run } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const form = useSchemaForm(createExtensionFormSchema(run, now), {
    dueTime: getLocalTime(getSuggestedDueAt(run, now), run.timezone),
  });
  const dueAt = getExtendedDueAt(run, useWatch({ control: form.control, name: 'dueTime' }), now);

  return (
    <RunChangeForm action="extend" run={run} form={form} buildThunk={() => extendRun(run, dueAt)}>
      <FormField
        form={form}
        name="dueTime"
        component={DateTimeField}
        mode="time"
        label={t('runActions.extend.dueTime')}
        hint={formatDateTime(dueAt, run.timezone)}
      />
    </RunChangeForm>
  );
}
