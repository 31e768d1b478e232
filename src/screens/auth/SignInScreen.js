import { signInSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import EmailField from '../../components/fields/EmailField';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import FormScreen from '../../components/FormScreen';
import { useDeviceDispatch } from '../../hooks/useDevice';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signIn } from '../../state/device/sessionThunks';

export default function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });

  return (
    <FormScreen
      title="Prumo"
      form={form}
      submitLabel={t('auth.signIn')}
      asksBeforeLeaving={false}
      onSubmit={(credentials) => dispatch(signIn(credentials))}
    >
      <FormField form={form} name="email" component={EmailField} />
      <FormField form={form} name="password" component={PasswordField} autoComplete="current-password" />
    </FormScreen>
  );
}
