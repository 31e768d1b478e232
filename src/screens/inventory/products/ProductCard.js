import { STORAGE_METHODS } from '@prumo/domain/products';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import useFormatters from '../../../hooks/useFormatters';
import formatShelfLife from '../../../utils/formatShelfLife';

function describeShelfLives(t, { shelfLifeMinutes, storageShelfLives }) {
  const descriptions = [
    [t('shelfLife.label'), shelfLifeMinutes],
    ...STORAGE_METHODS.map((method) => [t(`storageMethods.${method}`), storageShelfLives[method]]),
  ]
    .filter(([, minutes]) => minutes > 0)
    .map(([label, minutes]) => `${label}: ${formatShelfLife(t, minutes)}`);
  return descriptions.join(' · ') || t('shelfLife.none');
}

export default function ProductCard({ product, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { name, unit, minStock, targetStock } = product;

  return (
    <Card aria-label={name} onPress={onPress}>
      <Row isWrapped>
        <AppText variant="heading">{name}</AppText>
        {!product.isStocked && <Badge icon="cancel" label={t('products.notStocked')} />}
        <UnsentBadge groupId={product.id} />
      </Row>
      <AppText variant="caption">{describeShelfLives(t, product)}</AppText>
      {(minStock > 0 || targetStock > 0) && (
        <AppText variant="caption">
          {t('products.stockLevels', { min: formatNumber(minStock), target: formatNumber(targetStock), unit })}
        </AppText>
      )}
    </Card>
  );
}
