import { PIN_LENGTH } from '@prumo/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import { savePin } from '../../state/device/pinThunks';
import AppError from '../../utils/AppError';
import PinEntry from './PinEntry';

/** Reads a new PIN twice, saves it for the active account and calls `onSaved`. */
export default function NewPinEntry({ hint, onSaved, children }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const userId = useDeviceSelector((state) => state.activeUserId);
  const [firstPin, setFirstPin] = useState(null);

  async function confirmPin(pin) {
    if (pin !== firstPin) {
      setFirstPin(null);
      throw new AppError('pin_mismatch', 'pin differs from the first entry');
    }
    await dispatch(savePin(userId, pin));
    onSaved?.();
  }

  return (
    <PinEntry
      prompt={firstPin ? t('auth.pin.repeat') : t('auth.pin.choose', { length: PIN_LENGTH })}
      hint={hint}
      onComplete={firstPin ? confirmPin : setFirstPin}
    >
      {children}
    </PinEntry>
  );
}
