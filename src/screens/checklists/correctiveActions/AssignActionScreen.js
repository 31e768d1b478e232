import { KITCHEN_ROLES } from '@prumo/domain/access';
import { createAssignmentFormSchema } from '@prumo/domain/correctiveActions';
import { sortByName } from '@prumo/domain/input';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import FormScreen from '../../../components/FormScreen';
import useNow from '../../../hooks/useNow';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { assignAction } from '../../../state/correctiveActions/thunks';
import { selectMembers } from '../../../state/members/selectors';

function canBeAssigned({ status, role, storeIds }, storeId) {
  return status === 'active' && KITCHEN_ROLES.includes(role) && (role === 'owner' || storeIds.includes(storeId));
}

/** Route parameter: `action`. */
export default function AssignActionScreen({ navigation, route }) {
  const { action } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = getLocalDate(useNow(), action.timezone);
  const members = useSelector((state) => selectMembers(state, action.companyId));
  const people = sortByName(members.filter((member) => canBeAssigned(member, action.storeId)));
  const form = useSchemaForm(createAssignmentFormSchema(today), {
    assigneeId: action.assigneeId,
    dueDate: action.dueDate ?? addDays(today, 1),
  });

  async function saveAssignment({ assigneeId, dueDate }) {
    const assigneeName = members.find((member) => member.userId === assigneeId)?.name ?? action.assigneeName;
    await dispatch(assignAction(action, { assigneeId, assigneeName, dueDate }));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('actions.assignTitle')} subtitle={action.storeName} form={form} onSubmit={saveAssignment}>
      <AppText variant="heading">{action.title}</AppText>
      <FormField
        form={form}
        name="assigneeId"
        component={SelectField}
        label={t('actions.assignee')}
        hint={t('actions.assigneeHint')}
        options={people.map(({ userId, name, role }) => ({
          value: userId,
          label: name,
          description: t(`roles.${role}`),
        }))}
      />
      <FormField
        form={form}
        name="dueDate"
        component={DateTimeField}
        label={t('actions.dueDate')}
        hint={t('actions.dueDateHint')}
      />
    </FormScreen>
  );
}
