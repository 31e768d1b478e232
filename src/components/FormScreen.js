import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useFeedback from '../hooks/useFeedback';
import Button from './Button';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/**
 * A screen for a form from `useSchemaForm`. `onSubmit` receives the parsed values, saves them and navigates away.
 * `deletion`, `{title, message, onDelete}`, adds a delete button with that confirmation. With `rejectionMessage`, the
 * button shows that message instead.
 * Leaving in any other way with unsaved changes asks first.
 */
export default function FormScreen({
  form,
  onSubmit,
  submitLabel,
  deletion,
  asksBeforeLeaving = true,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);
  useDiscardGuard(asksBeforeLeaving && isDirty, () => isSavingRef.current);

  async function runWithoutGuard(action) {
    isSavingRef.current = true;
    try {
      await action();
    } finally {
      isSavingRef.current = false;
    }
  }

  function submitForm() {
    return runWithoutGuard(form.handleSubmit(onSubmit, () => showToast(t('validation.checkFields'), 'warning')));
  }

  async function confirmDeletion() {
    const { title, message, rejectionMessage, onDelete } = deletion;
    if (rejectionMessage) {
      showToast(rejectionMessage, 'warning');
    } else if (await requestConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true })) {
      await runWithoutGuard(onDelete);
    }
  }

  return (
    <Screen
      headerActions={
        deletion ? [{ icon: 'trash-can-outline', label: t('common.delete'), onPress: confirmDeletion }] : []
      }
      mainAction={<Button label={submitLabel ?? t('common.save')} onPress={submitForm} />}
      {...screenProps}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
