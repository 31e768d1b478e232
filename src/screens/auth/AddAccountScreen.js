import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import { accountAdditionStarted, selectActiveAccount } from '../../state/device/slice';
import NewPinEntry from './NewPinEntry';

/** Gives the active account a PIN before another person signs in. */
export default function AddAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const account = useDeviceSelector(selectActiveAccount);

  return (
    <Screen title={t('auth.pin.create')} subtitle={account.name}>
      <NewPinEntry hint={t('auth.pin.beforeAddingHint')} onSaved={() => dispatch(accountAdditionStarted())} />
    </Screen>
  );
}
