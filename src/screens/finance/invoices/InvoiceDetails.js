import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';
import InvoiceBadges from './InvoiceBadges';

// Groups of four, as on the printed invoice.
const formatAccessKey = (accessKey) => accessKey.match(/.{4}/g).join(' ');

export default function InvoiceDetails({ invoice, timezone }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatTaxId } = useFormatters();
  const valuesByField = {
    issuedAt: formatDateTime(invoice.issuedAt, timezone),
    issuerTaxId: formatTaxId(invoice.issuerTaxId),
    recipientTaxId: invoice.recipientTaxId && formatTaxId(invoice.recipientTaxId),
    itemCount: invoice.itemCount,
    accessKey: formatAccessKey(invoice.accessKey),
  };

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading">{invoice.issuerName}</AppText>
        <AppText variant="display">{formatMoney(invoice.totalCents)}</AppText>
      </View>
      <Row isWrapped>
        <InvoiceBadges invoice={invoice} />
      </Row>
      {Object.entries(valuesByField)
        .filter(([, value]) => value !== null)
        .map(([fieldName, value]) => (
          <View key={fieldName}>
            <AppText variant="caption">{t(`invoices.fields.${fieldName}`)}</AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gap },
});
