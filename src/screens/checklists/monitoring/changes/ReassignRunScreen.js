import { getAssigneeKey } from '@prumo/domain/checklists';
import { useForm } from 'react-hook-form';
import FormField from '../../../../components/fields/FormField';
import { reassignRun } from '../../../../state/checklists/runActions';
import AssigneeField from '../../planning/AssigneeField';
import RunChangeForm from './RunChangeForm';

export default function ReassignRunScreen({ route }) {
  const { run } = route.params;
  const form = useForm({ defaultValues: { assigneeKey: getAssigneeKey(run) } });

  return (
    <RunChangeForm
      action="reassign"
      run={run}
      form={form}
      buildThunk={({ assigneeKey }) => reassignRun(run, assigneeKey)}
    >
      <FormField form={form} name="assigneeKey" component={AssigneeField} storeIds={[run.storeId]} />
    </RunChangeForm>
  );
}
