import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { useDeviceSelector } from '../../hooks/useDevice';
import { selectActiveAccount } from '../../state/device/slice';
import PasswordUnlockForm from './PasswordUnlockForm';

/** Replaces a session that has lost one of the user's companies. */
export default function SignInAgainScreen() {
  const { t } = useTranslation();
  const { email } = useDeviceSelector(selectActiveAccount);
  return (
    <PasswordUnlockForm title={t('auth.revoked.title')} email={email}>
      <AppText>{t('auth.revoked.intro')}</AppText>
    </PasswordUnlockForm>
  );
}
