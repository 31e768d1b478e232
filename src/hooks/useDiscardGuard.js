import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFeedback from './useFeedback';

/**
 * Asks before the user leaves a screen that `hasUnsavedInput`, unless `isSaving()` holds.
 * Returns the confirmation as a function that resolves to whether the input may be discarded.
 */
export default function useDiscardGuard(hasUnsavedInput, isSaving = () => false) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  async function confirmDiscard() {
    if (!hasUnsavedInput) return true;
    return requestConfirmation({
      title: t('common.discardChangesTitle'),
      message: t('common.discardChangesMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSaving() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return confirmDiscard;
}
