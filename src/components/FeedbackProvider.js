import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDeviceSelector } from '../hooks/useDevice';
import { FeedbackContext, ToastContext } from '../hooks/useFeedback';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import Toast from './Toast';

const TOAST_DURATIONS_MS = { info: 2500, warning: 6000, error: 6000 };

export default function FeedbackProvider({ children }) {
  const { t } = useTranslation();
  const activeUserId = useDeviceSelector((state) => state.activeUserId);
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      showToast: (message, variant = 'info') => setToast({ message, variant }),
      requestConfirmation: (options) => new Promise((resolve) => setQuestion({ ...options, resolve })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.variant]);
    return () => clearTimeout(timer);
  }, [toast]);

  // A question that one account left open must not be answered by the next person.
  useEffect(() => () => setQuestion(null), [activeUserId]);

  function answerQuestion(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast}>
        {children}
        <Toast />
        {question && (
          <Sheet title={question.title} onClose={() => answerQuestion(false)}>
            {question.message ? <AppText>{question.message}</AppText> : null}
            <Button
              variant={question.isDestructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answerQuestion(true)}
            />
            <Button
              variant="text"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => answerQuestion(false)}
            />
          </Sheet>
        )}
      </ToastContext>
    </FeedbackContext>
  );
}
