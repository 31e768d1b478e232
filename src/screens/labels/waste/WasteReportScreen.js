import { normalizeText } from '@prumo/domain/input';
import { getLocalDate, getMonth } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import LoadingState from '../../../components/LoadingState';
import SavedDataNotice from '../../../components/SavedDataNotice';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import buildWasteCsv from '../../../exporters/buildWasteCsv';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useFormatters from '../../../hooks/useFormatters';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { getWasteSummarySource } from '../../../state/waste/sources';
import { fetchWasteEntries } from '../../../state/waste/thunks';
import { findShownStore } from '../../../utils/storeFilters';
import ReportFilter from '../../finance/reports/ReportFilter';
import WasteSummary from './WasteSummary';

/** Reports the company's stores in scope, or only the deleted store in the route parameter `store`. */
export default function WasteReportScreen({ route }) {
  const deletedStore = route.params?.store;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sharing } = useAdapters();
  const formatters = useFormatters();
  const activeStore = useActiveStore();
  const { companyId, timezone } = deletedStore ?? activeStore;
  const now = useNow();
  const [filter, setFilter] = useState({
    companyId,
    storeId: deletedStore?.id ?? null,
    month: getMonth(getLocalDate(now, timezone)),
  });
  const companyStores = useCompanyStores();
  const stores = deletedStore ? [deletedStore] : companyStores;
  const scopeName = findShownStore(stores, filter.storeId)?.name ?? t('common.allStores');
  const { document: summary, error, fetchedAt, refresh } = useList(getWasteSummarySource(filter));
  const hasWaste = summary?.discardCount > 0;

  async function shareCsv() {
    const entries = await dispatch(fetchWasteEntries(filter));
    const title = normalizeText(`${t('waste.report.title')} ${scopeName} ${filter.month}`);
    const text = buildWasteCsv(entries, { t, formatters });
    await sharing.shareFile({ fileName: `${title.replace(/\W+/g, '-')}.csv`, mimeType: 'text/csv', text });
  }

  return (
    <Screen
      title={t('waste.report.title')}
      subtitle={scopeName}
      mainAction={hasWaste && <Button icon="file-export-outline" label={t('waste.report.export')} onPress={shareCsv} />}
    >
      <ScrollContent>
        <ReportFilter filter={filter} stores={stores} onChange={setFilter} />
        {!summary && <LoadingState error={error} onRetry={refresh} />}
        {summary && error && <SavedDataNotice fetchedAt={fetchedAt} />}
        {hasWaste && <WasteSummary summary={summary} />}
        {summary && !hasWaste && (
          <EmptyState
            icon="trash-can-outline"
            title={t('waste.report.emptyTitle')}
            message={t('waste.report.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
