import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import CardList from '../../../../components/CardList';
import { hasSeveralCompanies } from '../../../../utils/storeFilters';
import OfflineStoresBanner from '../../../stores/devices/OfflineStoresBanner';
import MetricTiles from '../MetricTiles';
import StoreProgressCard from './StoreProgressCard';

const TOTAL_FIELDS = ['doneCount', 'lateCount', 'pendingCount'];

/** `dashboard` is the result of `useDashboard`. */
export default function AllStoresOverview({ dashboard, setupCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = dashboard.records;
  const showsCompany = hasSeveralCompanies(stores);
  const sumField = (field) => stores.reduce((total, store) => total + store[field], 0);
  const openActionCount = sumField('openActionCount');
  const totals = TOTAL_FIELDS.map((field) => {
    const count = sumField(field);
    return { label: t(`dashboard.totals.${field}`, { count }), value: count };
  });

  const header = (
    <>
      <MetricTiles metrics={totals} />
      {openActionCount > 0 && (
        <Banner
          variant="error"
          message={t('actions.openCount', { count: openActionCount })}
          onPress={() => navigation.navigate('CorrectiveActions')}
        />
      )}
      <OfflineStoresBanner />
      {setupCard}
    </>
  );
  const footer = (
    <Button
      variant="text"
      icon="poll"
      label={t('dashboard.compare')}
      onPress={() => navigation.navigate('Comparison')}
    />
  );

  return (
    <CardList
      list={dashboard}
      items={stores.map((store) => ({ ...store, id: store.storeId }))}
      header={dashboard.hasData && header}
      footer={dashboard.hasData && footer}
      renderItem={(store) => (
        <StoreProgressCard
          store={store}
          title={store.name}
          subtitle={showsCompany && store.companyName}
          onPress={() => navigation.navigate('StoreRuns', { storeId: store.storeId, storeName: store.name })}
        />
      )}
    />
  );
}
