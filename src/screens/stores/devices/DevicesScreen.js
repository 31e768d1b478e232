import { sortByName } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import StoreFilterChip from '../../../components/StoreFilterChip';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useList, { LIVE_POLLING } from '../../../hooks/useList';
import { getDevicesSource } from '../../../state/members/sources';
import DeviceCard from './DeviceCard';

function sortByFirstMember(devices) {
  return sortByName(devices.map((device) => ({ ...device, name: sortByName(device.members)[0].name })));
}

export default function DevicesScreen({ route }) {
  const { t } = useTranslation();
  const activeStore = useActiveStore();
  const stores = useCompanyStores();
  const [storeId, setStoreId] = useState(route.params?.storeId ?? null);
  const list = useList(getDevicesSource({ storeId, companyId: activeStore.companyId }), LIVE_POLLING);
  const { timezone } = stores.find((store) => store.id === storeId) ?? activeStore;

  return (
    <Screen title={t('devices.title')} subtitle={activeStore.companyName}>
      <CardList
        list={list}
        items={sortByFirstMember(list.records)}
        header={
          stores.length > 1 && (
            <ChipRow>
              <StoreFilterChip stores={stores} value={storeId} onChange={setStoreId} />
            </ChipRow>
          )
        }
        renderItem={(device) => (
          <DeviceCard device={device} fetchedAt={list.fetchedAt} timezone={timezone} onRevoked={list.refresh} />
        )}
        emptyState={
          <EmptyState icon="cellphone-off" title={t('devices.emptyTitle')} message={t('devices.emptyMessage')} />
        }
      />
    </Screen>
  );
}
