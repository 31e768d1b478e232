import { isInvoiceVoid } from '@prumo/domain/invoices';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import useFormatters from '../../../hooks/useFormatters';
import { selectStores } from '../../../state/scope/selectors';
import { SIZES } from '../../../theme';

/** Says what became of each uploaded file. */
export default function UploadResultSheet({ results, onClose }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const stores = useSelector(selectStores);

  function describeResult({ invoice, error }) {
    if (error) return error.code === 'forbidden' ? t('invoices.uploadResults.otherStore') : formatError(error);
    if (isInvoiceVoid(invoice)) return t(`invoices.uploadResults.${invoice.status}`);
    const storeName = stores.find((store) => store.id === invoice.storeId)?.name;
    return t(invoice.isNew ? 'invoices.uploadResults.added' : 'invoices.uploadResults.existing', { storeName });
  }

  return (
    <Sheet
      title={t('invoices.uploadResults.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {results.map((result, index) => (
        <Row key={index} gap={SIZES.gap}>
          {result.error ? (
            <Icon name="alert-circle-outline" color="danger" />
          ) : (
            <Icon name="check-circle-outline" color="primary" />
          )}
          <Fill>
            <AppText numberOfLines={1} ellipsizeMode="middle">
              {result.fileName}
            </AppText>
            <AppText variant="caption" color={result.error ? 'danger' : 'secondaryText'}>
              {describeResult(result)}
            </AppText>
          </Fill>
        </Row>
      ))}
    </Sheet>
  );
}
