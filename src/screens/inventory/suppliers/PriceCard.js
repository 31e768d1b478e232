import { getLocalDate } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';

export default function PriceCard({ product, price, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatReading } = useFormatters();
  const { timezone } = useActiveStore();

  function describePrice() {
    const updateText = t('suppliers.updatedOn', { date: formatDate(getLocalDate(price.updatedAt, timezone)) });
    const packText = price.packSize && t('suppliers.packOf', { size: formatReading(price.packSize, product.unit) });
    return [price.storeId && t('inventory.thisStoreOnly'), packText, updateText].filter(Boolean).join(' · ');
  }

  return (
    <Card onPress={onPress}>
      <Row isSpread isWrapped>
        <AppText variant="heading">{product.name}</AppText>
        {price && (
          <AppText variant="heading" color="primary">
            {`${formatMoney(price.priceCents)}/${product.unit}`}
          </AppText>
        )}
      </Row>
      <AppText variant="caption">{price ? describePrice() : t('suppliers.noPrice')}</AppText>
    </Card>
  );
}
