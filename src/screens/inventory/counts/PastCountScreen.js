import { sortByName } from '@prumo/domain/input';
import { groupByProductId, mergeProductLines } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useSyncedList from '../../../hooks/useSyncedList';
import SearchableList from '../SearchableList';
import useWeekLabel from '../useWeekLabel';
import SubmissionNote from './SubmissionNote';
import SubmittedCountRow from './SubmittedCountRow';

function listCountedProducts({ lines, otherLines }) {
  const groups = [...groupByProductId([...lines, ...otherLines])];
  return sortByName(groups.map(([id, productLines]) => ({ id, name: productLines[0].productName, productLines })));
}

/** Shows the route's `count`, from the history of its `store`. */
export default function PastCountScreen({ route }) {
  const { store, count } = route.params;
  const { t } = useTranslation();
  const weekLabel = useWeekLabel(count.weekStart);
  const list = useSyncedList(listCountedProducts(count));

  return (
    <Screen title={t('count.title')} subtitle={`${weekLabel} · ${store.name}`}>
      <SearchableList
        list={list}
        header={
          count.status === 'submitted' ? (
            <SubmissionNote count={count} store={store} />
          ) : (
            <Banner variant="info" message={t('count.notSubmitted')} />
          )
        }
        renderItem={(product) => <SubmittedCountRow product={product} {...mergeProductLines(product.productLines)} />}
        emptyState={<EmptyState icon="clipboard-list-outline" title={t('count.lineCount', { count: 0 })} />}
      />
    </Screen>
  );
}
