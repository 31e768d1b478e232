import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import useFeedback from '../../../hooks/useFeedback';
import useList from '../../../hooks/useList';
import { reopenCount } from '../../../state/inventory/counts';
import { getShoppingListsSource } from '../../../state/inventory/sources';
import useWeekLabel from '../useWeekLabel';

export default function ReopenCountButton({ count }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const weekLabel = useWeekLabel(count.weekStart);
  const shoppingList = useList(getShoppingListsSource(count.storeId)).records.find((list) => list.countId === count.id);

  async function confirmReopening() {
    const question = {
      title: t('count.reopenTitle'),
      message: t('count.reopenMessage'),
      confirmLabel: t('count.reopenConfirm'),
    };
    if (await requestConfirmation(question)) await dispatch(reopenCount({ count, shoppingList, weekLabel }));
  }

  if (count.isOrdered || shoppingList?.status === 'ordered') {
    return (
      <AppText variant="caption" isCentered>
        {t('count.cannotReopen')}
      </AppText>
    );
  }
  return <Button variant="secondary" label={t('count.reopen')} onPress={confirmReopening} />;
}
