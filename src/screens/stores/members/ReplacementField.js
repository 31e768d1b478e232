import { sortByName } from '@prumo/domain/input';
import { listReplacementMembers } from '@prumo/domain/members';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import SelectField from '../../../components/fields/SelectField';
import LoadingState from '../../../components/LoadingState';
import useList from '../../../hooks/useList';
import { selectMembers } from '../../../state/members/selectors';
import { getMemberSchedulesSource } from '../../../state/members/sources';

/** Chooses the user who takes over the schedules of `member`. A null `value` gives them to the member's role. */
export default function ReplacementField({ member, value, onChange }) {
  const { t } = useTranslation();
  const members = useSelector((state) => selectMembers(state, member.companyId));
  const { records: schedules, hasData, error, refresh } = useList(getMemberSchedulesSource(member));

  if (!hasData) return <LoadingState error={error} onRetry={refresh} />;
  if (schedules.length === 0) return <Banner variant="info" message={t('members.remove.noSchedules')} />;

  const personOptions = sortByName(listReplacementMembers(members, member, schedules)).map(
    ({ userId, name, role }) => ({
      value: userId,
      label: name,
      description: t(`roles.${role}`),
    }),
  );
  return (
    <>
      <Banner
        variant="info"
        icon="calendar-clock"
        message={t('members.remove.schedules', { count: schedules.length })}
      />
      <SelectField
        label={t('members.remove.reassignTo')}
        hint={value && member.storeIds.length > 1 ? t('members.remove.reassignHint') : null}
        options={[{ value: null, label: t(`schedules.roles.${member.role}`) }, ...personOptions]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
