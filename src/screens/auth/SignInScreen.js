import { signInSchema } from '@prumo/domain/accounts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmailField from '../../components/fields/EmailField';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollContent from '../../components/ScrollContent';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signIn } from '../../state/device/sessionThunks';
import BrandHeader from './BrandHeader';
import SignedOutBanners from './SignedOutBanners';

const FIELD_NAMES_BY_CODE = { invalid_credentials: 'password', rate_limited: 'root', timeout: 'root', network: 'root' };

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const hasAccounts = useDeviceSelector((state) => state.accounts.length > 0);
  const passwordRef = useRef(null);
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const submitCredentials = useFieldErrors(form, FIELD_NAMES_BY_CODE, (credentials) => dispatch(signIn(credentials)));
  const [submitForm, isSubmitting] = useAsyncAction(() => form.handleSubmit(submitCredentials)());
  const requestError = form.formState.errors.root;

  return (
    <ScreenFrame
      header={<BrandHeader hasBackButton={hasAccounts} />}
      secondaryAction={
        <Button variant="secondary" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      }
      mainAction={<Button label={t('auth.signIn')} disabled={isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <AppText role="heading" variant="title">
          {t('auth.welcome')}
        </AppText>
        <SignedOutBanners />
        {requestError && <Banner variant="error" message={requestError.message} />}
        <FormField
          form={form}
          name="email"
          component={EmailField}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <FormField
          ref={passwordRef}
          form={form}
          name="password"
          component={PasswordField}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          variant="text"
          isCompact
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <Button
          variant="secondary"
          isCompact
          icon="qrcode-scan"
          label={t('auth.code.open')}
          onPress={() => navigation.navigate('SignInCode')}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
