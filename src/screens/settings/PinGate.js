import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import { verifyPin } from '../../state/device/pinThunks';
import { selectActiveAccount } from '../../state/device/slice';
import PinEntry from '../auth/PinEntry';

/** Asks an account that has no password for its PIN before showing `children`, a screen. */
export default function PinGate({ title, children }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const { userId, email } = useDeviceSelector(selectActiveAccount);
  const [needsPin, setNeedsPin] = useState(email === null);

  async function submitPin(pin) {
    await dispatch(verifyPin(userId, pin));
    setNeedsPin(false);
  }

  if (!needsPin) return children;
  return (
    <Screen title={title}>
      <PinEntry prompt={t('auth.pin.enter')} onComplete={submitPin} />
    </Screen>
  );
}
