import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import useFormatters from '../../hooks/useFormatters';
import useEntryList from './entries/useEntryList';

/** Warns about the unpaid bills of a `store` that is about to be deleted. Renders nothing when it has none. */
export default function OpenBillsWarning({ store }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { totals } = useEntryList({ storeId: store.id, kind: 'payable', isPaid: false });
  if (!totals?.entryCount) return null;

  const values = { count: totals.entryCount, amount: formatMoney(totals.totalCents) };
  return <Banner message={t('finance.deletedStore.openBills', values)} />;
}
