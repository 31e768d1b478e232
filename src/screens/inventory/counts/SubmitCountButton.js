import { getCountedQuantity, getCountKey, mapByProductId, MAX_LINE_COUNT } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import Button from '../../../components/Button';
import useFeedback from '../../../hooks/useFeedback';
import { commitDrafts, selectDraftText } from '../../../state/inventory/countDrafts';
import { submitCount } from '../../../state/inventory/countOperations';
import { selectMergedLines } from '../../../state/inventory/selectors';

export default function SubmitCountButton({ week, products }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // Reading on demand keeps this button from rendering on each keystroke.
  const reduxStore = useStore();
  const { requestConfirmation, showToast } = useFeedback();

  function countFilledProducts() {
    const linesByProductId = mapByProductId(selectMergedLines(reduxStore.getState(), getCountKey(week)).lines);
    return products.filter((product) => getCountedQuantity(product, linesByProductId.get(product.id)) !== null).length;
  }

  // After `commitDrafts`, only invalid text is still a draft.
  function findValidationMessage(filledCount) {
    const invalidProduct = products.find(({ id }) => selectDraftText(reduxStore.getState(), week, id));
    if (invalidProduct) return t('count.invalidQuantity', { name: invalidProduct.name });
    if (filledCount === 0) return t('count.nothingCounted');
    return filledCount > MAX_LINE_COUNT ? t('count.tooManyLines', { limit: MAX_LINE_COUNT }) : null;
  }

  async function confirmSubmission() {
    await dispatch(commitDrafts());
    Keyboard.dismiss();
    const filledCount = countFilledProducts();
    const validationMessage = findValidationMessage(filledCount);
    if (validationMessage) {
      showToast(validationMessage, 'warning');
      return;
    }

    const blankCount = products.length - filledCount;
    const isConfirmed = await requestConfirmation({
      title: t('count.confirmTitle'),
      message: [blankCount > 0 && t('count.blankWarning', { count: blankCount }), t('count.confirmMessage')]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('count.confirm'),
    });
    if (isConfirmed) await dispatch(submitCount(week));
  }

  return <Button label={t('count.submit')} onPress={confirmSubmission} />;
}
