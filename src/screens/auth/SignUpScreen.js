import { signUpSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmailField from '../../components/fields/EmailField';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import { useDeviceDispatch } from '../../hooks/useDevice';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signUp } from '../../state/device/sessionThunks';
import NewPasswordField from './NewPasswordField';

export default function SignUpScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDeviceDispatch();
  const form = useSchemaForm(signUpSchema, { name: '', email: '', password: '', locale: i18n.language });
  const submitProfile = useFieldErrors(form, { email_taken: 'email' }, (profile) => dispatch(signUp(profile)));

  return (
    <FormScreen title={t('auth.signUpTitle')} form={form} submitLabel={t('auth.signUp')} onSubmit={submitProfile}>
      <AppText>{t('auth.signUpIntro')}</AppText>
      <FormField
        form={form}
        name="name"
        label={t('common.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField form={form} name="email" component={EmailField} />
      <FormField form={form} name="password" component={NewPasswordField} />
      <Button
        variant="text"
        isCompact
        icon="shield-lock-outline"
        label={t('auth.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormScreen>
  );
}
