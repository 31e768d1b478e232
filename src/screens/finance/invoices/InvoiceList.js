import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import useActiveStore from '../../../hooks/useActiveStore';
import useList from '../../../hooks/useList';
import { getImportStatusSource, getInvoicesSource } from '../../../state/invoices/sources';
import ImportStatus from './ImportStatus';
import InvoiceCard from './InvoiceCard';

export default function InvoiceList() {
  const { t } = useTranslation();
  const store = useActiveStore();
  const invoices = useList(getInvoicesSource(store.id));
  const importStatus = useList(getImportStatusSource(store.id));

  return (
    <CardList
      list={{ ...invoices, refresh: () => Promise.all([invoices.refresh(), importStatus.refresh()]) }}
      header={importStatus.document && <ImportStatus status={importStatus.document} store={store} />}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} timezone={store.timezone} />}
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
