import { MIN_PASSWORD_LENGTH } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import PasswordField from '../../components/fields/PasswordField';

export default function NewPasswordField(passwordFieldProps) {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...passwordFieldProps}
    />
  );
}
