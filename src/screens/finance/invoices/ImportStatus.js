import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import useFormatters from '../../../hooks/useFormatters';
import ImportWarnings from './ImportWarnings';

/** The head of the invoice list. */
export default function ImportStatus({ status, store }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  function describeLastImport({ lastImportedAt, problem }) {
    if (lastImportedAt) return t('invoices.lastImport', { dateTime: formatDateTime(lastImportedAt, store.timezone) });
    return t(problem ? 'invoices.neverImported' : 'invoices.firstImportPending');
  }

  return (
    <>
      <ImportWarnings status={status} store={store} />
      <AppText variant="caption">{describeLastImport(status)}</AppText>
    </>
  );
}
