import { confirmEmailSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import OneTimeCodeField from '../../components/fields/OneTimeCodeField';
import FormScreen from '../../components/FormScreen';
import useFeedback from '../../hooks/useFeedback';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { confirmEmail, requestConfirmationCode } from '../../state/profile/thunks';
import ConnectionNotice from '../stores/ConnectionNotice';

const FIELD_NAMES_BY_CODE = { invalid_code: 'code', email_taken: 'code', code_limit_reached: 'code' };

export default function ConfirmEmailScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(confirmEmailSchema, { code: '' });

  const submitCode = useFieldErrors(form, FIELD_NAMES_BY_CODE, async (fields) => {
    await dispatch(confirmEmail(fields));
    showToast(t('settings.email.confirmed'));
    navigation.goBack();
  });

  const resendCode = useFieldErrors(form, FIELD_NAMES_BY_CODE, async () => {
    await dispatch(requestConfirmationCode());
    showToast(t('auth.reset.codeRequested'));
  });

  return (
    <FormScreen
      title={t('settings.email.confirm')}
      form={form}
      submitLabel={t('common.confirm')}
      asksBeforeLeaving={false}
      onSubmit={submitCode}
    >
      <ConnectionNotice />
      <Banner variant="info" icon="email-outline" message={t('settings.email.codeSent', { email })} />
      <FormField form={form} name="code" component={OneTimeCodeField} label={t('auth.reset.code')} />
      <Button variant="text" isCompact label={t('auth.reset.resendCode')} onPress={resendCode} />
      <Button
        variant="text"
        isCompact
        label={t('settings.email.correct')}
        onPress={() => navigation.replace('ChangeEmail')}
      />
      <AppText variant="caption">{t('settings.email.unconfirmedNote')}</AppText>
    </FormScreen>
  );
}
