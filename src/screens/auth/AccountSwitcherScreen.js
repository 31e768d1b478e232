import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import { accountAdditionStarted, deviceLocked, selectActiveAccountHasPin } from '../../state/device/slice';
import AccountList from './AccountList';
import SignedOutBanners from './SignedOutBanners';

export default function AccountSwitcherScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const hasPin = useDeviceSelector(selectActiveAccountHasPin);
  const addAccount = () => (hasPin ? dispatch(accountAdditionStarted()) : navigation.navigate('AddAccount'));

  return (
    <Screen
      title={t('auth.accounts.title')}
      mainAction={<Button label={t('auth.accounts.add')} onPress={addAccount} />}
      secondaryAction={
        hasPin && (
          <Button variant="secondary" label={t('auth.accounts.lock')} onPress={() => dispatch(deviceLocked())} />
        )
      }
    >
      <ScrollContent>
        <SignedOutBanners />
        <AccountList />
        <AppText variant="caption">{t('auth.accounts.explanation')}</AppText>
      </ScrollContent>
    </Screen>
  );
}
