import { requestPasswordResetSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmailField from '../../components/fields/EmailField';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import { useDeviceDispatch } from '../../hooks/useDevice';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { requestPasswordReset } from '../../state/device/sessionThunks';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const form = useSchemaForm(requestPasswordResetSchema, { email: route.params.email });
  const openCodeForm = ({ email }) => navigation.navigate('ResetPassword', { email });

  const requestCode = useFieldErrors(form, { code_limit_reached: 'email' }, async ({ email }) => {
    await dispatch(requestPasswordReset(email));
    openCodeForm({ email });
  });

  return (
    <FormScreen
      title={t('auth.reset.title')}
      form={form}
      submitLabel={t('auth.reset.sendCode')}
      asksBeforeLeaving={false}
      onSubmit={requestCode}
    >
      <AppText>{t('auth.reset.intro')}</AppText>
      <FormField form={form} name="email" component={EmailField} />
      <Button variant="text" isCompact label={t('auth.reset.haveCode')} onPress={form.handleSubmit(openCodeForm)} />
    </FormScreen>
  );
}
