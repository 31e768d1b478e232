import { signInSchema } from '@prumo/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import FormScreen from '../../components/FormScreen';
import { useDeviceDispatch } from '../../hooks/useDevice';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signIn } from '../../state/device/sessionThunks';

/** A screen that signs in again as `email`. `children` say why. */
export default function PasswordUnlockForm({ email, children, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const form = useSchemaForm(signInSchema, { email, password: '' });
  const submitCredentials = useFieldErrors(form, { invalid_credentials: 'password' }, (credentials) =>
    dispatch(signIn(credentials)),
  );

  return (
    <FormScreen
      subtitle={email}
      form={form}
      submitLabel={t('auth.signIn')}
      asksBeforeLeaving={false}
      onSubmit={submitCredentials}
      {...screenProps}
    >
      {children}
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
