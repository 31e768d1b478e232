import { getShelfLifeMinutes, listExtendedOwnChoices, resolveStoreProduct } from '@prumo/domain/products';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { removeExtendedShelfLives } from '../../../state/products/thunks';
import { selectStore } from '../../../state/scope/selectors';
import { formatShelfLife, getShelfLifeLabel } from '../../../utils/formatShelfLife';

export default function ExtendedShelfLifeCard({ product, override }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useSelector((state) => selectStore(state, override.storeId));
  const storeProduct = resolveStoreProduct(product, override);

  return (
    <Card stripe="pending">
      <AppText variant="heading">{product.name}</AppText>
      <AppText variant="caption">{store?.name}</AppText>
      {listExtendedOwnChoices(product, override).map((method) => (
        <AppText key={String(method)}>
          {t('products.extended.values', {
            label: getShelfLifeLabel(t, method),
            storeValue: formatShelfLife(t, getShelfLifeMinutes(storeProduct, method)),
            companyValue: formatShelfLife(t, getShelfLifeMinutes(product, method)),
          })}
        </AppText>
      ))}
      <Button
        variant="secondary"
        isCompact
        label={t('products.extended.useCompanyValue')}
        onPress={() => dispatch(removeExtendedShelfLives(product, override))}
      />
    </Card>
  );
}
