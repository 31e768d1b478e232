import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import useFeedback from '../../hooks/useFeedback';
import { deletePin, verifyPin } from '../../state/device/pinThunks';
import { selectActiveAccount, selectIsPinRequired } from '../../state/device/slice';
import NewPinEntry from '../auth/NewPinEntry';
import PinEntry from '../auth/PinEntry';

/** Creates the active account's PIN, or changes or removes it after the current one is entered. */
export default function ChangePinScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const { showToast } = useFeedback();
  const { userId, name, pinStatus } = useDeviceSelector(selectActiveAccount);
  const isPinRequired = useDeviceSelector(selectIsPinRequired);
  const hasPin = pinStatus === 'set';
  const [needsCurrentPin, setNeedsCurrentPin] = useState(hasPin);

  async function verifyCurrentPin(pin) {
    await dispatch(verifyPin(userId, pin));
    setNeedsCurrentPin(false);
  }

  function closeScreen(message) {
    showToast(message);
    navigation.goBack();
  }

  async function removePin() {
    await dispatch(deletePin(userId));
    closeScreen(t('settings.pin.removed'));
  }

  return (
    <Screen title={t(hasPin ? 'settings.pin.change' : 'auth.pin.create')} subtitle={name}>
      {needsCurrentPin ? (
        <PinEntry prompt={t('settings.pin.enterCurrent')} onComplete={verifyCurrentPin} />
      ) : (
        <NewPinEntry hint={t('settings.pin.hint')} onSaved={() => closeScreen(t('settings.pin.saved'))}>
          {hasPin && !isPinRequired && (
            <Button variant="text" isCompact label={t('settings.pin.remove')} onPress={removePin} />
          )}
        </NewPinEntry>
      )}
    </Screen>
  );
}
