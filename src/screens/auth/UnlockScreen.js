import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import { unlockAccount } from '../../state/device/pinThunks';
import { selectAccount } from '../../state/device/slice';
import PasswordUnlockForm from './PasswordUnlockForm';
import PinEntry from './PinEntry';

export default function UnlockScreen({ route }) {
  const { userId, name, email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  // A 401 can remove the account while this screen is open, and then it takes the password.
  const pinStatus = useDeviceSelector((state) => selectAccount(state, userId)?.pinStatus);
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  if (pinStatus !== 'set' || isPinForgotten) return <PasswordUnlockForm account={{ name, email, pinStatus }} />;
  return (
    <Screen title={name}>
      <PinEntry prompt={t('auth.pin.enter')} onComplete={(pin) => dispatch(unlockAccount(userId, pin))}>
        <Button variant="text" isCompact label={t('auth.pin.forgot')} onPress={() => setIsPinForgotten(true)} />
      </PinEntry>
    </Screen>
  );
}
