import { sortInvoices } from '@prumo/domain/invoices';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { getImportStatusSource, getInvoicesSource, getOlderInvoicesSource } from '../../../state/invoices/sources';
import { selectRecordsWhere } from '../../../state/records/selectors';
import { selectIsStoreSynced } from '../../../state/sync/slice';
import useMergedList from '../useMergedList';
import ImportStatus from './ImportStatus';
import InvoiceCard from './InvoiceCard';
import ShareArchiveButton from './ShareArchiveButton';

export default function InvoiceList({ store }) {
  const { t } = useTranslation();
  const now = useNow();
  const isStoreSynced = useSelector((state) => selectIsStoreSynced(state, store.id));
  const syncedInvoices = useSelector((state) => selectRecordsWhere(state, 'invoice', 'storeId', store.id));
  const source = isStoreSynced ? getOlderInvoicesSource(store.id, now) : getInvoicesSource(store.id);
  const list = useMergedList('invoice', syncedInvoices, source);
  const importStatus = useList(store.deletedAt ? null : getImportStatusSource(store.id));
  const invoices = useMemo(
    () => sortInvoices(list.records.filter((invoice) => invoice.storeId === store.id)),
    [list.records, store.id],
  );
  const refreshList = () => Promise.all([list.refresh(), importStatus.refresh()]);

  return (
    <CardList
      list={{ ...list, hasData: isStoreSynced || list.hasData, refresh: refreshList }}
      items={invoices}
      header={
        <>
          {importStatus.document && <ImportStatus status={importStatus.document} store={store} />}
          {invoices.length > 0 && <ShareArchiveButton store={store} />}
        </>
      }
      renderItem={(invoice) => <InvoiceCard invoice={invoice} store={store} />}
      emptyState={
        <EmptyState
          icon="file-document-outline"
          title={t('invoices.emptyTitle')}
          message={t('invoices.emptyMessage')}
        />
      }
    />
  );
}
