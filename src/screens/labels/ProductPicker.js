import { isManagerRole } from '@prumo/domain/access';
import { matchesSearch } from '@prumo/domain/input';
import {
  countCopies,
  createDraft,
  createProductDraft,
  MAX_BATCH_LABEL_COUNT,
  sortProductsByUsage,
} from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/fields/SearchField';
import useActiveStore from '../../hooks/useActiveStore';
import useAdapters from '../../hooks/useAdapters';
import useList from '../../hooks/useList';
import { draftChanged, selectDrafts } from '../../state/labels/slice';
import { getLabelUsageSource } from '../../state/labels/sources';
import useStockedProducts from '../inventory/useStockedProducts';
import BatchSummary from './BatchSummary';
import DraftCard from './DraftCard';
import PrinterBar from './PrinterBar';

/** Lists the store's products, most used first, to choose how many labels each gets. */
export default function ProductPicker({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { crypto } = useAdapters();
  const store = useActiveStore();
  const productList = useStockedProducts(store.id);
  const usageList = useList(getLabelUsageSource(store.id));
  const drafts = useSelector((state) => selectDrafts(state, store.id));
  const [query, setQuery] = useState('');
  // After the first tap the order is fixed, so that a refresh cannot move another product under the user's finger.
  const [fixedUsage, setFixedUsage] = useState(null);
  const usage = fixedUsage ?? usageList.records;

  const emptyDrafts = useMemo(
    () =>
      sortProductsByUsage(productList.records, usage).map((product) => ({
        ...createProductDraft(product),
        copyCount: 0,
      })),
    [productList.records, usage],
  );
  const typedDrafts = drafts
    .filter((draft) => !emptyDrafts.some(({ id }) => id === draft.id))
    .sort((left, right) => left.productName.localeCompare(right.productName));
  const productDrafts = emptyDrafts.map((emptyDraft) => drafts.find(({ id }) => id === emptyDraft.id) ?? emptyDraft);
  const allDrafts = [...typedDrafts, ...productDrafts];
  const typedName = query.trim();
  const isSearchable = allDrafts.length > 0 || query !== '';

  function openForm(draft) {
    setQuery('');
    navigation.navigate('LabelForm', { draft: { ...draft, copyCount: draft.copyCount || 1 } });
  }

  function changeCopyCount(draft, copyCount) {
    if (!draft.shelfLifeMinutes) return openForm(draft);
    Keyboard.dismiss();
    setFixedUsage(usage);
    return dispatch(draftChanged({ storeId: store.id, draft: { ...draft, copyCount } }));
  }

  const noProductsState = (
    <EmptyState
      icon="food-variant"
      title={t('labels.empty.products.title')}
      message={t(isManagerRole(store.role) ? 'labels.empty.products.manager' : 'labels.empty.products.staff')}
      actionLabel={t('labels.empty.products.action')}
      onAction={isManagerRole(store.role) ? () => navigation.navigate('Products') : null}
    />
  );

  return (
    <>
      <CardList
        list={{ ...productList, hasData: productList.hasData || drafts.length > 0 }}
        items={typedName ? allDrafts.filter((draft) => matchesSearch(draft.productName, query)) : allDrafts}
        header={
          <>
            {isSearchable && (
              <SearchField placeholder={t('labels.search')} value={query} onChange={setQuery} selectTextOnFocus />
            )}
            <PrinterBar />
          </>
        }
        renderItem={(draft) => (
          <DraftCard
            draft={draft}
            maxCopyCount={MAX_BATCH_LABEL_COUNT - countCopies(drafts) + draft.copyCount}
            onChangeCopyCount={(copyCount) => changeCopyCount(draft, copyCount)}
            onOpen={() => openForm(draft)}
          />
        )}
        emptyState={typedName ? null : noProductsState}
        footer={
          <Button
            variant="secondary"
            isCompact
            icon="pencil-plus-outline"
            label={typedName ? t('labels.createNamed', { name: typedName }) : t('labels.typeProduct')}
            onPress={() => openForm(createDraft({ id: crypto.createUuid(), productName: typedName }))}
          />
        }
      />
      <BatchSummary drafts={drafts} now={now} onOpen={openForm} />
    </>
  );
}
