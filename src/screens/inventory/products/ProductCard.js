import { getOverrideId, isMinimumWithinTarget } from '@prumo/domain/products';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import useFormatters from '../../../hooks/useFormatters';
import { selectIsGroupUnsent } from '../../../state/queue/selectors';
import { describeShelfLives } from '../../../utils/formatShelfLife';

export default function ProductCard({ product, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isUnsent = useSelector((state) => selectIsGroupUnsent(state, product.id));
  const { name, unit, minStock, targetStock } = product;

  return (
    <Card aria-label={name} onPress={onPress}>
      <Row isWrapped>
        <AppText variant="heading">{name}</AppText>
        {!product.isStocked && <Badge icon="cancel" label={t('products.notStocked')} />}
        <UnsentBadge groupId={isUnsent ? product.id : getOverrideId(product.id, product.storeId)} />
      </Row>
      {product.groupName && <AppText variant="caption">{product.groupName}</AppText>}
      <AppText variant="caption">{describeShelfLives(t, product)}</AppText>
      {(minStock > 0 || targetStock > 0) && (
        <AppText variant="caption">
          {t('products.stockLevels', { min: formatNumber(minStock), target: formatNumber(targetStock), unit })}
        </AppText>
      )}
      {!isMinimumWithinTarget(product) && (
        <AppText variant="label" color="danger">
          {t('validation.minimum_above_target')}
        </AppText>
      )}
    </Card>
  );
}
