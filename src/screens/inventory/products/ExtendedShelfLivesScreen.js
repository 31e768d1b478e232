import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ExtendedShelfLifeCard from './ExtendedShelfLifeCard';
import useExtendedOverrides from './useExtendedOverrides';

export default function ExtendedShelfLivesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('products.extended.title')} subtitle={t('common.allStores')}>
      <CardList
        list={useExtendedOverrides()}
        renderItem={({ product, override }) => <ExtendedShelfLifeCard product={product} override={override} />}
        emptyState={<EmptyState icon="check-circle-outline" title={t('products.extended.empty')} />}
      />
    </Screen>
  );
}
