import { resetPasswordSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import OneTimeCodeField from '../../components/fields/OneTimeCodeField';
import FormScreen from '../../components/FormScreen';
import { useDeviceDispatch } from '../../hooks/useDevice';
import useFeedback from '../../hooks/useFeedback';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { requestPasswordReset, resetPassword } from '../../state/device/sessionThunks';
import NewPasswordField from './NewPasswordField';

export default function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(resetPasswordSchema, { email, code: '', password: '' });

  const submitReset = useFieldErrors(form, { invalid_reset_code: 'code' }, async (fields) => {
    await dispatch(resetPassword(fields));
    showToast(t('auth.passwordChanged'));
  });

  const resendCode = useFieldErrors(form, { code_limit_reached: 'code' }, async () => {
    await dispatch(requestPasswordReset(email));
    showToast(t('auth.reset.codeRequested'));
  });

  return (
    <FormScreen title={t('auth.reset.title')} form={form} submitLabel={t('auth.reset.submit')} onSubmit={submitReset}>
      <Banner variant="info" icon="email-outline" message={t('auth.reset.codeSent', { email })} />
      <FormField form={form} name="code" component={OneTimeCodeField} label={t('auth.reset.code')} />
      <FormField form={form} name="password" component={NewPasswordField} label={t('auth.newPassword')} />
      <Button variant="text" isCompact label={t('auth.reset.resendCode')} onPress={resendCode} />
    </FormScreen>
  );
}
