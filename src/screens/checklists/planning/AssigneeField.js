import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { sortByName } from '@prumo/domain/input';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SelectField from '../../../components/fields/SelectField';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectMembers } from '../../../state/members/selectors';

/** Sets the form's `assigneeRole`, or its `assigneeId` to a person who works in all of `storeIds`. */
export default function AssigneeField({ form, storeIds }) {
  const { t } = useTranslation();
  const { companyId } = useActiveStore();
  const members = useSelector((state) => selectMembers(state, companyId));
  const { field: idField, fieldState } = useController({ control: form.control, name: 'assigneeId' });
  const { field: roleField } = useController({ control: form.control, name: 'assigneeRole' });

  const activeMembers = members.filter((member) => member.status === 'active');
  const people = activeMembers.filter((member) => storeIds.every((storeId) => member.storeIds.includes(storeId)));
  const hasMemberWithRole = (storeId) =>
    activeMembers.some((member) => member.role === roleField.value && member.storeIds.includes(storeId));
  const isRoleVacant = roleField.value !== null && !storeIds.every(hasMemberWithRole);
  const options = [
    ...[...CHECKLIST_ROLES].reverse().map((role) => ({ value: role, label: t(`schedules.roles.${role}`) })),
    ...sortByName(people).map((member) => ({
      value: member.userId,
      label: member.name,
      description: t(`roles.${member.role}`),
    })),
  ];

  function changeAssignee(value) {
    const isRole = CHECKLIST_ROLES.includes(value);
    roleField.onChange(isRole ? value : null);
    idField.onChange(isRole ? null : value);
  }

  return (
    <SelectField
      label={t('schedules.assignee')}
      hint={isRoleVacant && t('schedules.vacantRole')}
      options={options}
      value={idField.value ?? roleField.value}
      onChange={changeAssignee}
      error={fieldState.error?.message}
    />
  );
}
