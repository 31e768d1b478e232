import { changeEmailSchema } from '@prumo/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import EmailField from '../../components/fields/EmailField';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import FormScreen from '../../components/FormScreen';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { changeEmail } from '../../state/profile/thunks';
import { selectUser } from '../../state/scope/selectors';
import NewPasswordField from '../auth/NewPasswordField';
import ConnectionNotice from '../stores/ConnectionNotice';
import PinGate from './PinGate';

/** Corrects the account's address, or gives an account that signs in by code its first address and password. */
export default function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // The form keeps its layout while the save changes the user.
  const [user] = useState(useSelector(selectUser));
  const title = t(user.email ? 'settings.email.change' : 'settings.email.add');
  const form = useSchemaForm(changeEmailSchema, { email: user.unconfirmedEmail ?? '', password: '' });

  const submitEmail = useFieldErrors(form, { email_taken: 'email', wrong_password: 'password' }, async (fields) => {
    const { unconfirmedEmail } = await dispatch(changeEmail(fields));
    if (unconfirmedEmail) navigation.replace('ConfirmEmail', { email: unconfirmedEmail });
    else navigation.goBack();
  });

  return (
    <PinGate title={title}>
      <FormScreen title={title} form={form} onSubmit={submitEmail}>
        <ConnectionNotice />
        <FormField form={form} name="email" component={EmailField} />
        {user.email ? (
          <FormField form={form} name="password" component={PasswordField} autoComplete="current-password" />
        ) : (
          <FormField form={form} name="password" component={NewPasswordField} label={t('auth.newPassword')} />
        )}
        {user.isEmailConfirmed && (
          <Banner variant="info" message={t('settings.email.changeNote', { email: user.email })} />
        )}
        {!user.email && <Banner variant="info" message={t('settings.email.addNote')} />}
      </FormScreen>
    </PinGate>
  );
}
