import { planReassignment } from '@prumo/domain/checklists';
import { sortByName } from '@prumo/domain/input';
import { listReplacementMembers } from '@prumo/domain/members';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SelectField from '../../../components/fields/SelectField';
import { selectMembers } from '../../../state/members/selectors';

/** Chooses the user who takes over the schedules and open runs of `member` in `storeIds`. Null gives them to a role. */
export default function ReplacementField({ member, storeIds = member.storeIds, value = null, onChange }) {
  const { t } = useTranslation();
  const members = useSelector((state) => selectMembers(state, member.companyId));
  if (storeIds.length === 0) return null;

  const getFallbackRole = (storeId) =>
    planReassignment(member, listReplacementMembers(members, member, [storeId]), null).assignee.assigneeRole;
  const fallbackLabels = [...new Set(storeIds.map(getFallbackRole))].map((role) => t(`schedules.roles.${role}`));
  const personOptions = sortByName(listReplacementMembers(members, member, storeIds)).map(({ userId, name, role }) => ({
    value: userId,
    label: name,
    description: t(`roles.${role}`),
  }));
  return (
    <SelectField
      label={t('members.remove.reassignTo')}
      hint={t('members.remove.reassignHint')}
      options={[{ value: null, label: fallbackLabels.join(' / ') }, ...personOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
