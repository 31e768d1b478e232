import { isManagerRole } from '@prumo/domain/access';
import { getCountKey } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectCount } from '../../../state/inventory/selectors';
import useStockedProducts from '../useStockedProducts';
import useWeekLabel from '../useWeekLabel';
import CountEditor from './CountEditor';
import ReopenCountButton from './ReopenCountButton';
import SubmitCountButton from './SubmitCountButton';
import SubmittedCount from './SubmittedCount';

export default function CountScreen({ route }) {
  const { weekStart } = route.params;
  const { t } = useTranslation();
  const store = useActiveStore();
  const week = { storeId: store.id, weekStart, weekLabel: useWeekLabel(weekStart) };
  const productList = useStockedProducts(store.id);
  const submittedCount = useSelector((state) => {
    const count = selectCount(state, getCountKey(week));
    return count?.status === 'submitted' ? count : null;
  });

  function renderMainAction() {
    if (submittedCount) return isManagerRole(store.role) && <ReopenCountButton count={submittedCount} />;
    return productList.records.length > 0 && <SubmitCountButton week={week} products={productList.records} />;
  }

  return (
    <Screen title={t('count.title')} subtitle={`${week.weekLabel} · ${store.name}`} mainAction={renderMainAction()}>
      {submittedCount ? (
        <SubmittedCount count={submittedCount} />
      ) : (
        <CountEditor week={week} productList={productList} />
      )}
    </Screen>
  );
}
