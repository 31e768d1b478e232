import { isManagerRole } from '@prumo/domain/access';
import { createDraft, listPickerRows, sortProductsByUsage } from '@prumo/domain/labels';
import { listGroupNames } from '@prumo/domain/products';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectDrafts, selectStoreLabels } from '../../../state/labels/selectors';
import { selectStockedProducts } from '../../../state/products/selectors';
import BatchSummary from './BatchSummary';
import DraftCard from './DraftCard';
import PickerChips from './PickerChips';
import PrinterBar from './PrinterBar';

/** Lists the store's products, most used first, to choose how many labels each gets. */
export default function ProductPicker({ header, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reduxStore = useStore();
  const store = useActiveStore();
  const stockedProducts = useSelector((state) => selectStockedProducts(state, store.id));
  const drafts = useSelector((state) => selectDrafts(state, store.id));
  const [query, setQuery] = useState('');
  const [chosenGroupName, setGroupName] = useState(null);
  // Read once, so that a colleague's labels cannot move another product under the user's finger.
  const [initialLabels] = useState(() => selectStoreLabels(reduxStore.getState(), store.id));

  const products = useMemo(() => sortProductsByUsage(stockedProducts, initialLabels), [stockedProducts, initialLabels]);
  const groupNames = useMemo(() => listGroupNames(products.filter((product) => product.shelfLifeMinutes)), [products]);
  const groupName = groupNames.includes(chosenGroupName) ? chosenGroupName : null;
  const typedName = query.trim();
  const list = useSyncedList(listPickerRows(products, drafts, { query: typedName, groupName }));
  const isSearchable = products.length > 0 || drafts.length > 0 || query !== '';
  const isManager = isManagerRole(store.role);

  function openTypedDraft() {
    setQuery('');
    navigation.navigate('LabelForm', { draft: createDraft({ productName: typedName }) });
  }

  const noProductsState = (
    <EmptyState
      icon="food-variant"
      title={t(products.length > 0 ? 'labels.empty.products.withoutShelfLives' : 'labels.empty.products.title')}
      message={t(isManager ? 'labels.empty.products.manager' : 'labels.empty.products.staff')}
      actionLabel={t('labels.empty.products.action')}
      onAction={isManager ? () => navigation.navigate('Products') : null}
    />
  );

  return (
    <>
      <CardList
        list={list}
        header={
          <>
            {header}
            <PrinterBar />
            {isSearchable && (
              <SearchField placeholder={t('labels.search')} value={query} onChange={setQuery} selectTextOnFocus />
            )}
            {!typedName && <PickerChips groupNames={groupNames} groupName={groupName} onChangeGroup={setGroupName} />}
          </>
        }
        renderItem={({ draft }) => <DraftCard draft={draft} now={now} onOpen={() => setQuery('')} />}
        emptyState={typedName ? null : noProductsState}
        footer={
          <Button
            variant="secondary"
            isCompact
            icon="pencil-plus-outline"
            label={typedName ? t('labels.createNamed', { name: typedName }) : t('labels.typeProduct')}
            onPress={openTypedDraft}
          />
        }
      />
      <BatchSummary now={now} />
    </>
  );
}
