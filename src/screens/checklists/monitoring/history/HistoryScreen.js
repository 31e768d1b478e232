import { getLatestLocalDate, getRecentPeriod } from '@prumo/domain/monitoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../../components/CardList';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import SyncBanners from '../../../../components/SyncBanners';
import useDebouncedValue from '../../../../hooks/useDebouncedValue';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import useList from '../../../../hooks/useList';
import useNow from '../../../../hooks/useNow';
import { getHistorySource } from '../../../../state/monitoring/sources';
import { buildDateSections } from '../../../../utils/listSections';
import { findShownStore } from '../../../../utils/storeFilters';
import useMonitoredStores from '../useMonitoredStores';
import HistoryFilters from './HistoryFilters';
import HistoryRunCard from './HistoryRunCard';

const SEARCH_DEBOUNCE_MS = 400;
const DEFAULT_PERIOD = { dayCount: 7 };
const EMPTY_FILTER = { period: null, storeId: null, userId: null, status: null, flag: null, search: '' };

/** The route parameter `store`, which can be a deleted store, and the fields of `filter` preset the filters. */
export default function HistoryScreen({ navigation, route }) {
  const { store: initialStore, filter: initialFilter } = route.params ?? {};
  const { t } = useTranslation();
  const { formatFullDate, formatLongDate } = useEvidenceFormatters();
  const now = useNow();
  const stores = useMonitoredStores(initialStore);
  const [filter, setFilter] = useState({
    ...EMPTY_FILTER,
    period: DEFAULT_PERIOD,
    storeId: initialStore?.id ?? null,
    ...initialFilter,
  });
  const [expandedRunIds, setExpandedRunIds] = useState({});

  const { period, storeId, userId, status, flag } = filter;
  const store = findShownStore(stores, storeId);
  const today = getLatestLocalDate(now, store ? [store] : stores);
  const dates = period?.dayCount ? getRecentPeriod(today, period.dayCount) : period;
  const search = useDebouncedValue(filter.search.trim(), SEARCH_DEBOUNCE_MS);
  const source = getHistorySource(storeId, { ...dates, userId, status, flag, search }, period?.dayCount);
  const runs = useList(source);

  const formatHeading = (date) => (date.slice(0, 4) === today.slice(0, 4) ? formatLongDate : formatFullDate)(date);
  const items = buildDateSections(runs.records, (run) => run.date, formatHeading);
  const reportRouteName = initialStore?.deletedAt ? 'DeletedStoreReport' : 'InspectionReport';
  const openReport = () => navigation.navigate(reportRouteName, { store: store ?? initialStore, period: dates });
  const isFiltered = Boolean(period || userId || status || flag || search);

  return (
    <Screen
      title={t('history.title')}
      subtitle={store?.name ?? t('common.allStores')}
      headerActions={[{ icon: 'file-export-outline', label: t('inspection.title'), onPress: openReport }]}
    >
      <SyncBanners />
      <HistoryFilters
        stores={stores}
        filter={filter}
        dates={dates}
        onChange={(fields) => setFilter({ ...filter, ...fields })}
      />
      <CardList
        key={source.path}
        list={runs}
        items={items}
        renderItem={(run) => (
          <HistoryRunCard
            run={run}
            showsStore={!store}
            isExpanded={Boolean(expandedRunIds[run.id])}
            onToggle={() => setExpandedRunIds((runIds) => ({ ...runIds, [run.id]: !runIds[run.id] }))}
          />
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.empty')}
            message={t(isFiltered ? 'history.noMatchMessage' : 'history.emptyMessage')}
            actionLabel={t('history.clearFilters')}
            onAction={isFiltered ? () => setFilter({ ...EMPTY_FILTER, storeId }) : null}
          />
        }
      />
    </Screen>
  );
}
