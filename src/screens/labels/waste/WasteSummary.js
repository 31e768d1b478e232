import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useFormatters from '../../../hooks/useFormatters';
import WasteChart from './WasteChart';

/** Shows a response of `GET /waste/summary`. */
export default function WasteSummary({ summary }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const hasSeveralStores = useCompanyStores().length > 1;
  const { costCents, discardCount, unpricedCount, unmeasuredCount } = summary;
  const storeRows = summary.stores.map((row) => ({ ...row, name: row.storeName }));
  const reasonRows = summary.reasons.map((row) => ({ ...row, name: t(`waste.reasons.${row.reason ?? 'unstated'}`) }));
  const productRows = summary.products.map((row) => ({
    ...row,
    name: row.productName,
    quantityText: row.quantity && `${formatNumber(row.quantity)} ${row.unit}`,
  }));

  return (
    <>
      <Card>
        <AppText variant="caption">{t('waste.report.discardCount', { count: discardCount })}</AppText>
        <AppText variant="display">{formatMoney(costCents)}</AppText>
        {unpricedCount > 0 && <AppText>{t('waste.report.unpriced', { count: unpricedCount })}</AppText>}
        {unmeasuredCount > 0 && <AppText>{t('waste.report.unmeasured', { count: unmeasuredCount })}</AppText>}
      </Card>
      {hasSeveralStores && <WasteChart title={t('waste.report.byStore')} rows={storeRows} />}
      <WasteChart title={t('waste.report.byReason')} rows={reasonRows} />
      <WasteChart title={t('waste.report.byProduct')} rows={productRows} />
    </>
  );
}
