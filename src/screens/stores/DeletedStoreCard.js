import { getRecentPeriod } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import MenuCard from '../../components/MenuCard';
import useFormatters from '../../hooks/useFormatters';

// History opens on the store's last days, because its default period can be after the deletion.
const FINAL_PERIOD_DAY_COUNT = 30;

export default function DeletedStoreCard({ store }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const deletionDate = getLocalDate(store.deletedAt, store.timezone);
  const filter = { period: getRecentPeriod(deletionDate, FINAL_PERIOD_DAY_COUNT) };

  return (
    <MenuCard>
      <ListRow
        icon="history"
        title={store.name}
        subtitle={t('stores.deleted.hint', { date: formatDate(deletionDate) })}
        onPress={() => navigation.navigate('DeletedStoreHistory', { store, filter })}
      />
      <ListRow
        icon="cash-multiple"
        title={t('finance.deletedStore.open')}
        onPress={() => navigation.navigate('DeletedStoreFinance', { store })}
      />
      <ListRow
        icon="clipboard-list-outline"
        title={t('count.ofDeletedStore')}
        onPress={() => navigation.navigate('DeletedStoreCounts', { store })}
      />
    </MenuCard>
  );
}
