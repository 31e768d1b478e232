import { excuseRunSchema } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import FormField from '../../../../components/fields/FormField';
import useSchemaForm from '../../../../hooks/useSchemaForm';
import { excuseRun } from '../../../../state/checklists/runActions';
import RunChangeForm from './RunChangeForm';

export default function ExcuseRunScreen({ route }) {
  const { run } = route.params;
  const { t } = useTranslation();
  const form = useSchemaForm(excuseRunSchema, { reason: '' });

  return (
    <RunChangeForm action="excuse" run={run} form={form} buildThunk={({ reason }) => excuseRun(run, reason)}>
      <FormField
        form={form}
        name="reason"
        multiline
        label={t('runActions.excuse.reason')}
        placeholder={t('runActions.excuse.example')}
      />
    </RunChangeForm>
  );
}
