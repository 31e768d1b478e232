import { listTodaySections } from '@prumo/domain/monitoring';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import CardList from '../../../../components/CardList';
import SectionTitle from '../../../../components/SectionTitle';
import useList, { LIVE_POLLING } from '../../../../hooks/useList';
import useNow from '../../../../hooks/useNow';
import useStoreRuns from '../../../../hooks/useStoreRuns';
import useSyncedList from '../../../../hooks/useSyncedList';
import { getCurrentRunsSource } from '../../../../state/monitoring/sources';
import { selectIsStoreSynced } from '../../../../state/sync/slice';
import { buildSection } from '../../../../utils/listSections';
import OfflineStoresBanner from '../../../stores/devices/OfflineStoresBanner';
import ActionCard from '../../correctiveActions/ActionCard';
import useActions from '../../correctiveActions/useActions';
import ExtraAnswerNotices from '../../run/ExtraAnswerNotices';
import CurrentRunCard from './CurrentRunCard';
import StoreProgressCard from './StoreProgressCard';

const MAX_VISIBLE_ACTION_COUNT = 2;

function useCurrentRuns(storeId) {
  const isSynced = useSelector((state) => selectIsStoreSynced(state, storeId));
  const syncedList = useSyncedList(useStoreRuns(storeId, useNow()));
  const cachedList = useList(isSynced ? null : getCurrentRunsSource(storeId), LIVE_POLLING);
  return isSynced ? syncedList : { ...cachedList, records: [...cachedList.records].reverse() };
}

/** One store's progress, open corrective actions and runs of today. `dashboard` is its result of `useDashboard`. */
export default function StoreOverview({ storeId, dashboard, setupCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runs = useCurrentRuns(storeId);
  const actions = useActions(storeId, 'open');
  const [store] = dashboard.records;

  const refreshAll = () => Promise.all([dashboard, runs, actions].map((list) => list.refresh()));
  const items = listTodaySections(runs.records, store?.date, useNow()).flatMap(({ name, runs: sectionRuns }) =>
    buildSection(t(`dashboard.sections.${name}`), sectionRuns),
  );

  const header = (
    <>
      <ExtraAnswerNotices />
      {store && <StoreProgressCard store={store} title={t('dashboard.summaryTitle')} />}
      <OfflineStoresBanner storeId={storeId} />
      {actions.records.length > 0 && <SectionTitle>{t('actions.title')}</SectionTitle>}
      {actions.records.slice(0, MAX_VISIBLE_ACTION_COUNT).map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
      {actions.records.length > MAX_VISIBLE_ACTION_COUNT && (
        <Button
          variant="text"
          label={t('actions.seeAll')}
          onPress={() => navigation.navigate('CorrectiveActions', { storeId })}
        />
      )}
      {setupCard}
    </>
  );

  return (
    <CardList
      list={{ ...runs, refresh: refreshAll }}
      items={items}
      header={header}
      renderItem={(run) => <CurrentRunCard run={run} today={store?.date} />}
    />
  );
}
