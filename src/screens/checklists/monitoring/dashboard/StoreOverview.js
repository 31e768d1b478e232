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
import ExtraAnswerNotices from '../../run/ExtraAnswerNotices';
import AlertCard from '../alerts/AlertCard';
import useAlerts from '../alerts/useAlerts';
import CurrentRunCard from './CurrentRunCard';
import StoreProgressCard from './StoreProgressCard';

const MAX_VISIBLE_ALERT_COUNT = 2;

function useCurrentRuns(storeId) {
  const isSynced = useSelector((state) => selectIsStoreSynced(state, storeId));
  const syncedList = useSyncedList(useStoreRuns(storeId, useNow()));
  const cachedList = useList(isSynced ? null : getCurrentRunsSource(storeId), LIVE_POLLING);
  return isSynced ? syncedList : { ...cachedList, records: [...cachedList.records].reverse() };
}

/** One store's progress, open alerts and runs of today. `dashboard` is its result of `useDashboard`. */
export default function StoreOverview({ storeId, dashboard, setupCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runs = useCurrentRuns(storeId);
  const alerts = useAlerts(storeId, 'open');
  const [store] = dashboard.records;

  const refreshAll = () => Promise.all([dashboard, runs, alerts].map((list) => list.refresh()));
  const items = listTodaySections(runs.records, store?.date, useNow()).flatMap(({ name, runs: sectionRuns }) =>
    buildSection(t(`dashboard.sections.${name}`), sectionRuns),
  );

  const header = (
    <>
      <ExtraAnswerNotices />
      {store && <StoreProgressCard store={store} title={t('dashboard.summaryTitle')} />}
      <OfflineStoresBanner storeId={storeId} />
      {alerts.records.length > 0 && <SectionTitle>{t('alerts.title')}</SectionTitle>}
      {alerts.records.slice(0, MAX_VISIBLE_ALERT_COUNT).map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {alerts.records.length > MAX_VISIBLE_ALERT_COUNT && (
        <Button variant="text" label={t('alerts.seeAll')} onPress={() => navigation.navigate('Alerts', { storeId })} />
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
