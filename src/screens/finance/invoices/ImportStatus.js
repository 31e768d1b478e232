import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';
import ImportWarnings from './ImportWarnings';
import UploadXmlButton from './UploadXmlButton';

/** The head of the invoice list. `status` is null until it has been fetched. */
export default function ImportStatus({ status, store }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  function describeLastImport({ lastImportedAt, problem }) {
    if (lastImportedAt) return t('invoices.lastImport', { dateTime: formatDateTime(lastImportedAt, store.timezone) });
    return t(problem ? 'invoices.neverImported' : 'invoices.firstImportPending');
  }

  return (
    <View style={styles.container}>
      {status && <ImportWarnings status={status} store={store} />}
      <Row gap={SIZES.gap}>
        <Fill>{status && <AppText variant="caption">{describeLastImport(status)}</AppText>}</Fill>
        <UploadXmlButton store={store} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SIZES.gap },
});
