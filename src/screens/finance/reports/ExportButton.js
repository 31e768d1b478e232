import { normalizeText } from '@prumo/domain/input';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import buildFinanceCsv from '../../../exporters/buildFinanceCsv';
import useAdapters from '../../../hooks/useAdapters';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import useScopeName from './useScopeName';

/** Shares the entries behind a `report` from `useReport` as a CSV file. */
export default function ExportButton({ report }) {
  const { name, filter, fetchEntries } = report;
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { showToast } = useFeedback();
  const { formatDate } = useFormatters();
  const dispatch = useDispatch();
  const scopeName = useScopeName(filter);

  async function shareCsv() {
    const entries = await dispatch(fetchEntries(filter));
    if (entries.length === 0) return showToast(t('finance.nothingToExport'), 'warning');

    const title = normalizeText(`${t(`finance.views.${name}`)} ${scopeName} ${filter.month}`);
    return sharing.shareFile({
      fileName: `${title.replace(/\W+/g, '-')}.csv`,
      mimeType: 'text/csv',
      text: buildFinanceCsv(entries, { t, formatDate }),
    });
  }

  return <Button variant="secondary" icon="file-export-outline" label={t('finance.export')} onPress={shareCsv} />;
}
