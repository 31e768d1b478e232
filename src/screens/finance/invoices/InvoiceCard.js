import { getInvoiceNumber } from '@prumo/domain/invoices';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import getInvoiceBadge from './getInvoiceBadge';
import InvoiceBadges from './InvoiceBadges';

export default function InvoiceCard({ invoice, store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const title = t('invoices.title', { number: getInvoiceNumber(invoice.accessKey) });

  return (
    <Card
      stripe={getInvoiceBadge(invoice).color}
      onPress={() => navigation.navigate(store.deletedAt ? 'DeletedStoreInvoice' : 'Invoice', { invoice, store })}
    >
      <AppText variant="heading" numberOfLines={2}>
        {invoice.issuerName}
      </AppText>
      <AppText variant="caption">{`${title} · ${formatDate(getLocalDate(invoice.issuedAt, store.timezone))}`}</AppText>
      <Row isWrapped>
        <InvoiceBadges invoice={invoice} />
        <AppText variant="heading" style={styles.amount}>
          {formatMoney(invoice.totalCents)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
});
