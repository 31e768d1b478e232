import { getRecentPeriod } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import MenuCard from '../../../components/MenuCard';
import useFormatters from '../../../hooks/useFormatters';

// History opens on the store's last days, because its default period can be after the deletion.
const FINAL_PERIOD_DAY_COUNT = 30;
const SECTIONS = [
  { routeName: 'DeletedStoreFinance', icon: 'cash-multiple', labelKey: 'finance.deletedStore.open' },
  { routeName: 'DeletedStoreLabels', icon: 'label-outline', labelKey: 'home.tabs.labels' },
  { routeName: 'DeletedStoreWaste', icon: 'chart-bar', labelKey: 'waste.report.title' },
  { routeName: 'DeletedStoreCounts', icon: 'clipboard-list-outline', labelKey: 'count.ofDeletedStore' },
  { routeName: 'DeletedStoreLists', icon: 'cart-outline', labelKey: 'shopping.history' },
  { routeName: 'DeletedStoreActions', icon: 'wrench-outline', labelKey: 'actions.title' },
  { routeName: 'DeletedStoreDocuments', icon: 'file-certificate-outline', labelKey: 'documents.title' },
];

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
      {SECTIONS.map(({ routeName, icon, labelKey }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(labelKey)}
          onPress={() => navigation.navigate(routeName, { store })}
        />
      ))}
    </MenuCard>
  );
}
