import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);
export const ToastContext = createContext(null);

/**
 * Returns `showToast(message, variant)`, with a Banner variant, and
 * `requestConfirmation({title, message, confirmLabel, isDestructive})`, which resolves to a boolean.
 */
export default function useFeedback() {
  return useContext(FeedbackContext);
}
