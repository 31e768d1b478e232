import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import SignInCodeForm from './SignInCodeForm';

export default function SignInCodeScreen() {
  const { t } = useTranslation();
  return (
    <SignInCodeForm title={t('auth.code.open')}>
      <AppText>{t('auth.code.intro')}</AppText>
    </SignInCodeForm>
  );
}
