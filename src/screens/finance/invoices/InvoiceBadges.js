import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import getInvoiceBadge from './getInvoiceBadge';

export default function InvoiceBadges({ invoice }) {
  const { t } = useTranslation();
  const { labelKey, color, icon } = getInvoiceBadge(invoice);
  return (
    <Row isWrapped>
      <Badge label={t(labelKey)} color={color} icon={icon} />
      {invoice.status === 'summary' && <Badge label={t('invoices.badges.summary')} icon="text-short" />}
      <UnsentBadge groupId={invoice.id} />
    </Row>
  );
}
