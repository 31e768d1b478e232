import { confirmPasswordSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useFeedback from '../../hooks/useFeedback';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import ConnectionNotice from '../stores/ConnectionNotice';

/** A screen that reads the password, asks `question`, then calls `onDelete(password)`. `children` give the effects. */
export default function DeletionForm({ submitLabel, question, onDelete, children, ...screenProps }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const form = useSchemaForm(confirmPasswordSchema, { password: '' });

  const submitPassword = useFieldErrors(form, { wrong_password: 'password' }, async ({ password }) => {
    const confirmation = { ...question, confirmLabel: t('settings.deletion.confirm'), isDestructive: true };
    if (await requestConfirmation(confirmation)) await onDelete(password);
  });

  return (
    <Screen
      mainAction={<Button variant="danger" label={submitLabel} onPress={form.handleSubmit(submitPassword)} />}
      {...screenProps}
    >
      <ScrollContent>
        <ConnectionNotice />
        <FormField
          form={form}
          name="password"
          component={PasswordField}
          hint={t('settings.deletion.passwordHint')}
          autoComplete="current-password"
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
