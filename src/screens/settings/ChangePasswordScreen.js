import { changePasswordSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import FormScreen from '../../components/FormScreen';
import useFeedback from '../../hooks/useFeedback';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { changePassword } from '../../state/profile/thunks';
import NewPasswordField from '../auth/NewPasswordField';
import ConnectionNotice from '../stores/ConnectionNotice';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(changePasswordSchema, { currentPassword: '', newPassword: '' });

  const submitPasswords = useFieldErrors(form, { wrong_password: 'currentPassword' }, async (passwords) => {
    await dispatch(changePassword(passwords));
    showToast(t('auth.passwordChanged'));
    navigation.goBack();
  });

  return (
    <FormScreen title={t('settings.password.title')} form={form} onSubmit={submitPasswords}>
      <ConnectionNotice />
      <FormField
        form={form}
        name="currentPassword"
        component={PasswordField}
        label={t('settings.password.current')}
        autoComplete="current-password"
      />
      <FormField form={form} name="newPassword" component={NewPasswordField} label={t('auth.newPassword')} />
      <Banner variant="info" message={t('settings.password.otherDevices')} />
    </FormScreen>
  );
}
