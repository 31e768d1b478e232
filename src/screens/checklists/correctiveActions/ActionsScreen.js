import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import StoreFilterChip from '../../../components/StoreFilterChip';
import SyncBanners from '../../../components/SyncBanners';
import { findShownStore } from '../../../utils/storeFilters';
import useMonitoredStores from '../monitoring/useMonitoredStores';
import ActionCard from './ActionCard';
import useActions from './useActions';

const LIST_STATUSES = ['open', 'closed'];

/** The route parameter `storeId`, or `store` for a deleted one, presets the store filter. */
export default function ActionsScreen({ route }) {
  const { store: deletedStore, storeId: initialStoreId = deletedStore?.id } = route.params ?? {};
  const { t } = useTranslation();
  const stores = useMonitoredStores(deletedStore);
  const [storeId, setStoreId] = useState(initialStoreId ?? null);
  const [status, setStatus] = useState('open');
  const store = findShownStore(stores, storeId);
  const actions = useActions(storeId, status);
  const statusOptions = LIST_STATUSES.map((value) => ({ value, label: t(`actions.lists.${value}`) }));

  return (
    <Screen title={t('actions.title')} subtitle={store?.name ?? t('common.allStores')}>
      <SyncBanners />
      <CardList
        list={actions}
        header={
          <ChipRow options={statusOptions} value={status} onChange={setStatus}>
            <StoreFilterChip stores={stores} value={storeId} onChange={setStoreId} />
          </ChipRow>
        }
        renderItem={(action) => <ActionCard action={action} showsStore={!store} />}
        emptyState={
          <EmptyState
            icon="check-decagram-outline"
            title={t(`actions.empty.${status}`)}
            message={t('actions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
