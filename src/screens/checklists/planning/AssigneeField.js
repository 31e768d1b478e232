import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { sortByName } from '@prumo/domain/input';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SelectField from '../../../components/fields/SelectField';
import { selectRecords } from '../../../state/records/selectors';

const ROLES = ['staff', 'manager', 'auditor', 'owner'];

/** Chooses a role or, where `allowsPerson`, someone who works in `storeIds`. `value` is a role or a user id. */
export default function AssigneeField({ storeIds, allowsPerson = true, value, hint, ...fieldProps }) {
  const { t } = useTranslation();
  const members = useSelector((state) => selectRecords(state, 'member')).filter(
    (member) => member.status === 'active' && CHECKLIST_ROLES.includes(member.role),
  );

  const people = members.filter(
    (member) => allowsPerson && storeIds.every((storeId) => member.storeIds.includes(storeId)),
  );
  const hasMemberWithRole = (storeId) =>
    members.some((member) => member.role === value && member.storeIds.includes(storeId));
  const isRoleVacant = ROLES.includes(value) && !storeIds.every(hasMemberWithRole);
  const options = [
    ...ROLES.map((role) => ({ value: role, label: t(`schedules.roles.${role}`) })),
    ...sortByName(people).map(({ userId, name, role }) => ({
      value: userId,
      label: name,
      description: t(`roles.${role}`),
    })),
  ];

  return (
    <SelectField
      label={t('schedules.assignee')}
      hint={isRoleVacant ? t('schedules.vacantRole', { count: storeIds.length }) : hint}
      options={options}
      value={value}
      {...fieldProps}
    />
  );
}
