import { getActionStatus, isActionOverdue, sortByUrgency } from '@prumo/domain/correctiveActions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import MenuCard from '../../../components/MenuCard';
import SectionTitle from '../../../components/SectionTitle';
import useFormatters from '../../../hooks/useFormatters';
import useSessionServices from '../../../hooks/useSessionServices';
import { selectOpenActions } from '../../../state/correctiveActions/selectors';

/** The open actions of `storeId` that are assigned to the user, as rows that leave room for the day's runs. */
export default function OwnActionList({ storeId, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { userId } = useSessionServices();
  const openActions = useSelector((state) => selectOpenActions(state, storeId), shallowEqual);
  const ownActions = openActions.filter((action) => action.assigneeId === userId);
  if (ownActions.length === 0) return null;

  function describeStatus(action) {
    if (getActionStatus(action) === 'reported_done')
      return { icon: 'check', subtitle: t('actions.statuses.reported_done') };
    const dueText = t('actions.due', { date: formatDate(action.dueDate) });
    return isActionOverdue(action, now)
      ? { icon: 'clock-alert-outline', color: 'danger', subtitle: `${t('actions.overdue')} · ${dueText}` }
      : { icon: 'wrench-outline', subtitle: dueText };
  }

  return (
    <>
      <SectionTitle>{t('actions.ownTitle')}</SectionTitle>
      <MenuCard>
        {sortByUrgency(ownActions, now).map((action) => (
          <ListRow
            key={action.id}
            title={action.title}
            {...describeStatus(action)}
            onPress={() => navigation.navigate('CorrectiveAction', { actionId: action.id })}
          />
        ))}
      </MenuCard>
    </>
  );
}
