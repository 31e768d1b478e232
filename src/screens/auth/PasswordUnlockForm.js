import { signInSchema } from '@prumo/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import FormScreen from '../../components/FormScreen';
import { useDeviceDispatch } from '../../hooks/useDevice';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signIn } from '../../state/device/sessionThunks';

/** Opens an account whose PIN is missing, forgotten or blocked, by signing in again. */
export default function PasswordUnlockForm({ account: { name, email, pinStatus }, headerActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const form = useSchemaForm(signInSchema, { email, password: '' });
  const submitCredentials = useFieldErrors(form, { invalid_credentials: 'password' }, (credentials) =>
    dispatch(signIn(credentials)),
  );

  return (
    <FormScreen
      title={name}
      subtitle={email}
      headerActions={headerActions}
      form={form}
      submitLabel={t('auth.signIn')}
      asksBeforeLeaving={false}
      onSubmit={submitCredentials}
    >
      {pinStatus === 'blocked' && (
        <Banner variant="error" icon="lock-alert-outline" message={t('errors.pin_blocked')} />
      )}
      <AppText>{t('auth.pin.passwordIntro')}</AppText>
      <FormField form={form} name="password" component={PasswordField} autoComplete="current-password" />
      <Button
        variant="text"
        isCompact
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email })}
      />
    </FormScreen>
  );
}
