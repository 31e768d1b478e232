import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useFeedback from '../hooks/useFeedback';
import Button from './Button';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/**
 * A screen for a form from `useSchemaForm`. `onSubmit` receives the parsed values, saves them and navigates away.
 * Leaving in any other way with unsaved changes asks first.
 */
export default function FormScreen({
  form,
  onSubmit,
  submitLabel,
  asksBeforeLeaving = true,
  scrollProps,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const isSubmittingRef = useRef(false);

  usePreventRemove(asksBeforeLeaving && isDirty, async ({ data }) => {
    const question = {
      title: t('common.discardChangesTitle'),
      message: t('common.discardChangesMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (isSubmittingRef.current || (await requestConfirmation(question))) navigation.dispatch(data.action);
  });

  async function submitForm() {
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(onSubmit, () => showToast(t('validation.checkFields')))();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return (
    <Screen mainAction={<Button label={submitLabel ?? t('common.save')} onPress={submitForm} />} {...screenProps}>
      <ScrollContent {...scrollProps}>{children}</ScrollContent>
    </Screen>
  );
}
