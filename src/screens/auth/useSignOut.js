import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import useFeedback from '../../hooks/useFeedback';
import { signOut } from '../../state/device/sessionThunks';
import { selectActiveAccount } from '../../state/device/slice';
import { selectUnsentCount } from '../../state/queue/selectors';

/** Returns a function that signs the active account out after a confirmation, which warns about unsent items. */
export default function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const { requestConfirmation } = useFeedback();
  const { userId, email } = useDeviceSelector(selectActiveAccount);
  const unsentCount = useSelector(selectUnsentCount);

  return async function confirmSignOut() {
    const hasUnsentItems = unsentCount > 0;
    const returnMessage = t(email ? 'auth.signOut.message' : 'auth.signOut.codeMessage');
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: hasUnsentItems ? t('auth.signOut.unsent', { count: unsentCount }) : returnMessage,
      confirmLabel: t(hasUnsentItems ? 'auth.signOut.confirmUnsent' : 'auth.signOut.action'),
      isDestructive: hasUnsentItems,
    });
    if (isConfirmed) await dispatch(signOut(userId));
  };
}
