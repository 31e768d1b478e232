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
  const [confirmation, setConfirmation] = useState(null);

  const feedback = useMemo(
    () => ({
      showToast: (message, variant = 'info') => setToast({ message, variant }),
      requestConfirmation: (options) => new Promise((resolve) => setConfirmation({ ...options, resolve })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.variant]);
    return () => clearTimeout(timer);
  }, [toast]);

  // A confirmation that one account left open must not be answered by the next person.
  useEffect(() => () => setConfirmation(null), [activeUserId]);

  function resolveConfirmation(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast}>
        {children}
        <Toast />
        {confirmation && (
          <Sheet title={confirmation.title} onClose={() => resolveConfirmation(false)}>
            {confirmation.message ? <AppText>{confirmation.message}</AppText> : null}
            <Button
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              variant="text"
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={() => resolveConfirmation(false)}
            />
          </Sheet>
        )}
      </ToastContext>
    </FeedbackContext>
  );
}
