import { isManagerRole } from '@prumo/domain/access';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useList, { LIVE_POLLING } from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { OFFLINE_STORES_SOURCE } from '../../../state/members/sources';
import { selectStores } from '../../../state/scope/selectors';
import formatStoreNames from '../audit/formatStoreNames';

/** Says when the devices of `storeId`, or without it of any store, have not synced for hours on an open day. */
export default function OfflineStoresBanner({ storeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const activeStore = useActiveStore();
  const { records, error } = useList(OFFLINE_STORES_SOURCE, LIVE_POLLING);
  const syncTimesById = new Map(records.map(({ id, syncedAt }) => [id, syncedAt]));
  const now = useNow();
  const stores = useSelector(selectStores)
    .filter(({ id }) => syncTimesById.has(id) && (!storeId || id === storeId))
    .filter(({ closedDates, timezone }) => !closedDates.includes(getLocalDate(now, timezone)));
  // Without a current answer, this device cannot tell whether the others are offline.
  if (error || stores.length === 0) return null;

  const onlyStore = stores.length === 1 ? stores[0] : null;
  const message = onlyStore
    ? t('devices.storeOffline', {
        name: onlyStore.name,
        time: formatDateTime(syncTimesById.get(onlyStore.id), onlyStore.timezone),
      })
    : t('devices.storesOffline', {
        names: formatStoreNames(
          t,
          stores.map((store) => store.name),
        ),
      });
  // The Devices screen shows the company of the active store.
  const canOpenDevices =
    isManagerRole(activeStore.role) && stores.every(({ companyId }) => companyId === activeStore.companyId);
  const openDevices = () => navigation.navigate('Devices', { storeId: onlyStore?.id });

  return <Banner icon="cellphone-off" message={message} onPress={canOpenDevices ? openDevices : undefined} />;
}
