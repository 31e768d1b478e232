import { computeLineTotalCents, computeOrderQuantity } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import describePacks from '../../../utils/describePacks';

export default function ShoppingLineCard({ line, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatReading } = useFormatters();
  const hasPrice = line.unitPriceCents !== null;
  const priceText = hasPrice ? `× ${formatMoney(line.unitPriceCents)}` : `· ${t('suppliers.noPrice')}`;

  return (
    <Card onPress={onPress}>
      <Row>
        <Fill>
          <AppText variant="heading">{line.productName}</AppText>
          <Row isWrapped style={styles.amounts}>
            <AppText color="secondaryText">{`${formatReading(computeOrderQuantity(line), line.unit)} ${priceText}`}</AppText>
            {hasPrice && (
              <AppText variant="label" style={styles.total}>
                {formatMoney(computeLineTotalCents(line))}
              </AppText>
            )}
          </Row>
          {line.packSize > 0 && (
            <AppText variant="caption">
              {`${describePacks(line, { t, formatReading })} · ${t('shopping.needed', { quantity: formatReading(line.qty, line.unit) })}`}
            </AppText>
          )}
        </Fill>
        {onPress && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  amounts: { marginTop: 4, rowGap: 0 },
  total: { marginLeft: 'auto' },
});
