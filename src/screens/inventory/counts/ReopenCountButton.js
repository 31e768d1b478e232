import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import useFeedback from '../../../hooks/useFeedback';
import { reopenCount } from '../../../state/inventory/countOperations';
import { selectListOfCount } from '../../../state/inventory/selectors';
import useWeekLabel from '../useWeekLabel';

export default function ReopenCountButton({ count }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const weekLabel = useWeekLabel(count.weekStart);
  const isOrdered = useSelector((state) => selectListOfCount(state, count)?.status === 'ordered');

  async function confirmReopening() {
    const confirmation = {
      title: t('count.reopenTitle'),
      message: t('count.reopenMessage'),
      confirmLabel: t('count.reopenConfirm'),
    };
    if (await requestConfirmation(confirmation)) await dispatch(reopenCount(count, weekLabel));
  }

  if (isOrdered) {
    return (
      <AppText variant="caption" isCentered>
        {t('count.cannotReopen')}
      </AppText>
    );
  }
  return <Button variant="secondary" label={t('count.reopen')} onPress={confirmReopening} />;
}
