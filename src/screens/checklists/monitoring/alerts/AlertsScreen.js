import { ALERT_STATUSES } from '@prumo/domain/monitoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../../components/CardList';
import ChipRow from '../../../../components/ChipRow';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import StoreFilterChip from '../../../../components/StoreFilterChip';
import SyncBanners from '../../../../components/SyncBanners';
import { findShownStore } from '../../../../utils/storeFilters';
import useMonitoredStores from '../useMonitoredStores';
import AlertCard from './AlertCard';
import useAlerts from './useAlerts';

export default function AlertsScreen({ route }) {
  const { t } = useTranslation();
  const stores = useMonitoredStores();
  const [storeId, setStoreId] = useState(route.params?.storeId ?? null);
  const [status, setStatus] = useState('open');
  const store = findShownStore(stores, storeId);
  const alerts = useAlerts(storeId, status);
  const statusOptions = ALERT_STATUSES.map((value) => ({ value, label: t(`alerts.statuses.${value}`) }));

  return (
    <Screen title={t('alerts.title')} subtitle={store?.name ?? t('common.allStores')}>
      <SyncBanners />
      <CardList
        list={alerts}
        header={
          <ChipRow options={statusOptions} value={status} onChange={setStatus}>
            <StoreFilterChip stores={stores} value={storeId} onChange={setStoreId} />
          </ChipRow>
        }
        renderItem={(alert) => <AlertCard alert={alert} showsStore={!store} />}
        emptyState={
          <EmptyState
            icon="check-decagram-outline"
            title={t(`alerts.empty.${status}`)}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
