import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { selectIsOnline, syncRequested } from '../../state/connection/slice';
import { isBlocked, selectAwaitedUserNames, selectUnsentGroups } from '../../state/queue/selectors';
import { resendOperations } from '../../state/queue/thunks';
import UnsentGroupCard from './UnsentGroupCard';

// A conflict with a colleague's edit needs the user's choice on its own card.
const isResendable = ({ status, error }) => status === 'failed' && error.code !== 'stale_edit';

export default function UnsentItemsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const groups = useSelector(selectUnsentGroups);
  const awaitedUserNames = useSelector(selectAwaitedUserNames);
  const isOnline = useSelector(selectIsOnline);
  const requestSync = () => dispatch(syncRequested());
  const resendAll = () => dispatch(resendOperations(groups.flatMap((group) => group.operations).filter(isResendable)));
  // The rest of a group waits for its rejected operation to be resent, or for a colleague to sign in.
  const hasWaitingItems = groups.some(
    (group) => !group.operations.some((operation) => isBlocked(operation, awaitedUserNames)),
  );
  const showsOfflineBanner = !isOnline && hasWaitingItems;
  const showsResendAll = groups.filter((group) => group.operations.some(isResendable)).length > 1;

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
