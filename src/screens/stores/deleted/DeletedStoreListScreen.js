import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import Screen from '../../../components/Screen';
import buildListItems from '../../inventory/shopping/buildListItems';
import ShoppingLineCard from '../../inventory/shopping/ShoppingLineCard';
import ShoppingListCard from '../../inventory/shopping/ShoppingListCard';
import SupplierGroupHeader from '../../inventory/shopping/SupplierGroupHeader';

export default function DeletedStoreListScreen({ route }) {
  const { store, list } = route.params;
  const { t } = useTranslation();

  return (
    <Screen title={t('shopping.title')} subtitle={store.name}>
      <CardList
        list={{ hasData: true, records: buildListItems(list.lines) }}
        isSingleColumn
        header={<ShoppingListCard list={list} />}
        renderItem={({ group, line }) =>
          group ? <SupplierGroupHeader store={store} list={list} group={group} /> : <ShoppingLineCard line={line} />
        }
      />
    </Screen>
  );
}
