import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import UnsentBadge from '../../../components/UnsentBadge';
import getInvoiceBadge from './getInvoiceBadge';

/** The badges of `invoice`, for a wrapped Row. */
export default function InvoiceBadges({ invoice }) {
  const { t } = useTranslation();
  const { labelKey, color, icon } = getInvoiceBadge(invoice);
  return (
    <>
      <Badge label={t(labelKey)} color={color} icon={icon} />
      {invoice.status === 'summary' && <Badge label={t('invoices.badges.summary')} icon="text-short" />}
      {invoice.installmentNotice === 'differs' && (
        <Badge label={t('invoices.badges.differs')} color="late" icon="alert-outline" />
      )}
      <UnsentBadge groupId={invoice.id} />
    </>
  );
}
