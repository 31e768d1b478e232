import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useDeviceSelector } from '../../hooks/useDevice';
import { selectActiveAccount } from '../../state/device/slice';
import NewPinEntry from './NewPinEntry';
import useSignOut from './useSignOut';

/** The only screen of an account that needs a PIN and has none yet. */
export default function RequiredPinScreen() {
  const { t } = useTranslation();
  const account = useDeviceSelector(selectActiveAccount);
  const confirmSignOut = useSignOut();

  return (
    <Screen title={t('auth.pin.create')} subtitle={account.name}>
      <NewPinEntry hint={t(account.email ? 'auth.pin.sharedHint' : 'auth.pin.codeAccountHint')}>
        <Button variant="text" isCompact label={t('auth.signOut.action')} onPress={confirmSignOut} />
      </NewPinEntry>
    </Screen>
  );
}
