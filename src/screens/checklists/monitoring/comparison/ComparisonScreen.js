import { COMPARISON_DAY_COUNTS, rankByProblemCount } from '@prumo/domain/monitoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import CardList from '../../../../components/CardList';
import ChipRow from '../../../../components/ChipRow';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import StoreFilterChip from '../../../../components/StoreFilterChip';
import SyncBanners from '../../../../components/SyncBanners';
import useFormatters from '../../../../hooks/useFormatters';
import useList from '../../../../hooks/useList';
import useStoreLabel from '../../../../hooks/useStoreLabel';
import { getComparisonSource } from '../../../../state/monitoring/sources';
import { findShownStore } from '../../../../utils/storeFilters';
import DayCountChips from '../DayCountChips';
import useMonitoredStores from '../useMonitoredStores';
import OutcomeCard from './OutcomeCard';
import StoreMetrics from './StoreMetrics';

const GROUPINGS = ['stores', 'people'];

function hasMetrics({ storeId, userId, name, previous = {}, ...metrics }) {
  return [metrics, previous].flatMap(Object.values).some(Boolean);
}

export default function ComparisonScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const getStoreLabel = useStoreLabel();
  const stores = useMonitoredStores();
  const [grouping, setGrouping] = useState(GROUPINGS[0]);
  const [dayCount, setDayCount] = useState(COMPARISON_DAY_COUNTS[0]);
  const [storeId, setStoreId] = useState(null);
  const comparison = useList(getComparisonSource(storeId, dayCount));
  const { stores: storeRows = [], people = [] } = comparison.document ?? {};
  const allRows = grouping === 'stores' ? rankByProblemCount(storeRows) : people;
  const rows = allRows.some(hasMetrics) ? allRows : [];
  const findStore = (id) => stores.find((store) => store.id === id);

  function openHistory(row) {
    const filter = { period: { dayCount }, userId: row.userId ?? null };
    navigation.navigate('History', { store: findStore(row.storeId ?? storeId), filter });
  }

  const renderStore = (row) => (
    <OutcomeCard title={getStoreLabel(row.storeId, row.name)} outcomes={row} onPress={() => openHistory(row)}>
      <StoreMetrics store={row} />
    </OutcomeCard>
  );
  const renderPerson = (row) => (
    <OutcomeCard title={formatPersonName(row.name)} outcomes={row} onPress={() => openHistory(row)} />
  );

  const header = (
    <>
      <ChipRow
        options={GROUPINGS.map((value) => ({ value, label: t(`comparison.groupings.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
      <DayCountChips dayCounts={COMPARISON_DAY_COUNTS} value={dayCount} onChange={setDayCount}>
        <StoreFilterChip stores={stores} value={storeId} onChange={setStoreId} />
      </DayCountChips>
    </>
  );

  return (
    <Screen title={t('comparison.title')} subtitle={findShownStore(stores, storeId)?.name ?? t('common.allStores')}>
      <SyncBanners />
      <CardList
        list={comparison}
        items={rows.map((row) => ({ ...row, id: row.storeId ?? row.userId }))}
        header={header}
        footer={rows.length > 0 && <AppText variant="caption">{t(`comparison.explanations.${grouping}`)}</AppText>}
        renderItem={grouping === 'stores' ? renderStore : renderPerson}
        emptyState={<EmptyState icon="poll" title={t('comparison.empty')} message={t('comparison.emptyMessage')} />}
      />
    </Screen>
  );
}
