import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { selectIsOnline, syncRequested } from '../../state/connection/slice';
import { selectUnsentGroups } from '../../state/queue/selectors';
import UnsentGroupCard from './UnsentGroupCard';

export default function UnsentItemsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const groups = useSelector(selectUnsentGroups);
  const isOnline = useSelector(selectIsOnline);
  const requestSync = () => dispatch(syncRequested());
  // The rest of a group with a rejected operation waits for that one to be resent.
  const hasWaitingItems = groups.some((group) => group.operations.every(({ status }) => status !== 'failed'));

  return (
    <Screen
      title={t('sync.title')}
      mainAction={
        hasWaitingItems && <Button icon="cloud-upload-outline" label={t('unsent.sendNow')} onPress={requestSync} />
      }
    >
      <CardList
        list={{ records: groups, hasData: true, refresh: requestSync }}
        header={!isOnline && hasWaitingItems && <Banner icon="cloud-off-outline" message={t('unsent.offline')} />}
        renderItem={(group) => <UnsentGroupCard key={group.id} operations={group.operations} />}
        emptyState={
          <EmptyState icon="cloud-check-outline" title={t('unsent.emptyTitle')} message={t('unsent.emptyMessage')} />
        }
      />
    </Screen>
  );
}
