import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import useFeedback from '../../hooks/useFeedback';
import { unlockAccount } from '../../state/device/pinThunks';
import { signOut } from '../../state/device/sessionThunks';
import { selectAccount } from '../../state/device/slice';
import PasswordUnlockForm from './PasswordUnlockForm';
import PinEntry from './PinEntry';
import SignInCodeForm from './SignInCodeForm';

export default function UnlockScreen({ navigation, route }) {
  const { userId, name, email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const { requestConfirmation } = useFeedback();
  // A 401 can remove the account while this screen is open, and then it takes a new sign-in.
  const pinStatus = useDeviceSelector((state) => selectAccount(state, userId)?.pinStatus);
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  // Needs no PIN, so that a person who has left the team can be removed. It reveals nothing and keeps unsent items.
  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.accounts.removeTitle'),
      message: t('auth.accounts.removeMessage', { name }),
      confirmLabel: t('auth.accounts.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await dispatch(signOut(userId));
  }

  const headerActions = [{ icon: 'cellphone-remove', label: t('auth.accounts.remove'), onPress: confirmRemoval }];
  if (pinStatus !== 'set' || isPinForgotten) {
    const blockedBanner = pinStatus === 'blocked' && (
      <Banner variant="error" icon="lock-alert-outline" message={t('errors.pin_blocked')} />
    );
    return email ? (
      <PasswordUnlockForm title={name} email={email} headerActions={headerActions}>
        {blockedBanner}
        <AppText>{t('auth.pin.passwordIntro')}</AppText>
      </PasswordUnlockForm>
    ) : (
      <SignInCodeForm title={name} headerActions={headerActions}>
        {blockedBanner}
        <AppText>{t('auth.code.unlockIntro')}</AppText>
      </SignInCodeForm>
    );
  }
  return (
    <Screen title={name} headerActions={headerActions}>
      <PinEntry prompt={t('auth.pin.enter')} onComplete={(pin) => dispatch(unlockAccount(userId, pin))}>
        <Button variant="text" isCompact label={t('auth.pin.forgot')} onPress={() => setIsPinForgotten(true)} />
      </PinEntry>
    </Screen>
  );
}
