import { MAX_LINE_COUNT } from '@prumo/domain/inventory';
import { quantitySchema } from '@prumo/domain/validation';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import { readDraftLines, submitCount } from '../../../state/inventory/counts';
import { getCountDraftSource } from '../../../state/inventory/sources';
import useWeekLabel from '../useWeekLabel';

export default function SubmitCountButton({ weekStart, products, draftCount }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation, showToast } = useFeedback();
  const storeId = useActiveStore().id;
  const weekLabel = useWeekLabel(weekStart);

  function findValidationMessage(lines) {
    if (lines.length === 0) return t('count.nothingCounted');
    if (lines.length > MAX_LINE_COUNT) return t('count.tooManyLines', { limit: MAX_LINE_COUNT });
    const invalidLine = lines.find((line) => !quantitySchema.safeParse(line.qty).success);
    if (!invalidLine) return null;
    return t('count.invalidQuantity', { name: products.find(({ id }) => id === invalidLine.productId).name });
  }

  async function confirmSubmission() {
    Keyboard.dismiss();
    const draftSource = getCountDraftSource(storeId, weekStart);
    const lines = await dispatch(readDraftLines(draftSource, products, draftCount?.lines ?? []));
    const validationMessage = findValidationMessage(lines);
    if (validationMessage) {
      showToast(validationMessage, 'warning');
      return;
    }

    const blankCount = products.length - lines.length;
    const isConfirmed = await requestConfirmation({
      title: t('count.confirmTitle'),
      message: [blankCount > 0 && t('count.blankWarning', { count: blankCount }), t('count.confirmMessage')]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('count.confirm'),
    });
    if (isConfirmed) await dispatch(submitCount({ storeId, weekStart, lines, draftCount, weekLabel }));
  }

  return <Button label={t('count.submit')} onPress={confirmSubmission} />;
}
