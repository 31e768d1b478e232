import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { selectIsOnline, syncRequested } from '../../state/connection/slice';
import { selectFailedGroupIds, selectFailedOperations, selectUnsentGroups } from '../../state/queue/selectors';
import { resendOperations } from '../../state/queue/thunks';
import UnsentGroupCard from './UnsentGroupCard';

export default function UnsentItemsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const groups = useSelector(selectUnsentGroups);
  const failedOperations = useSelector(selectFailedOperations);
  const showsResendAll = useSelector(selectFailedGroupIds).size > 1;
  const isOnline = useSelector(selectIsOnline);
  const requestSync = () => dispatch(syncRequested());
  // The payloads are unchanged, so an edit that conflicts with a colleague's is rejected again.
  const resendAll = () => dispatch(resendOperations(failedOperations));
  // The rest of a group with a rejected operation waits for that one to be resent.
  const hasWaitingItems = groups.some((group) => group.operations.every(({ status }) => status !== 'failed'));
  const showsOfflineBanner = !isOnline && hasWaitingItems;

  return (
    <Screen
      title={t('sync.title')}
      mainAction={
        hasWaitingItems && <Button icon="cloud-upload-outline" label={t('unsent.sendNow')} onPress={requestSync} />
      }
    >
      <CardList
        list={{ records: groups, hasData: true, refresh: requestSync }}
        header={
          (showsOfflineBanner || showsResendAll) && (
            <>
              {showsOfflineBanner && <Banner icon="cloud-off-outline" message={t('unsent.offline')} />}
              {showsResendAll && <Button variant="secondary" label={t('unsent.resendAll')} onPress={resendAll} />}
            </>
          )
        }
        renderItem={(group) => <UnsentGroupCard key={group.id} operations={group.operations} />}
        emptyState={
          <EmptyState icon="cloud-check-outline" title={t('unsent.emptyTitle')} message={t('unsent.emptyMessage')} />
        }
      />
    </Screen>
  );
}
