import { isServingStore, mapStorePrices } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import UnsentBadge from '../../../components/UnsentBadge';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';

export default function SupplierCard({ supplier, onPress }) {
  const { t } = useTranslation();
  const { formatTaxId } = useFormatters();
  const store = useActiveStore();
  return (
    <Card onPress={onPress}>
      <AppText variant="heading">{supplier.name}</AppText>
      {supplier.taxId && <AppText variant="caption">{`CNPJ ${formatTaxId(supplier.taxId)}`}</AppText>}
      <AppText variant="caption">
        {isServingStore(supplier, store.id)
          ? t('suppliers.priceCount', { count: mapStorePrices(supplier, store.id).size })
          : t('suppliers.notServing')}
      </AppText>
      <UnsentBadge groupId={supplier.id} />
    </Card>
  );
}
