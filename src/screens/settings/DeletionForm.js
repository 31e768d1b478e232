import { confirmPasswordSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import PasswordField from '../../components/fields/PasswordField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDeviceSelector } from '../../hooks/useDevice';
import useFeedback from '../../hooks/useFeedback';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { selectActiveAccount } from '../../state/device/slice';
import ConnectionNotice from '../stores/ConnectionNotice';

/**
 * A screen that reads the account's password if it has one, asks `confirmation`, then calls `onDelete(password)`.
 * `children` give the effects.
 */
export default function DeletionForm({ submitLabel, confirmation, onDelete, children, ...screenProps }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const hasPassword = useDeviceSelector(selectActiveAccount).email !== null;
  const form = useSchemaForm(hasPassword ? confirmPasswordSchema : z.object({}), { password: '' });

  const submitPassword = useFieldErrors(form, { wrong_password: 'password' }, async ({ password }) => {
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) await onDelete(password);
  });

  return (
    <Screen
      mainAction={<Button variant="danger" label={submitLabel} onPress={form.handleSubmit(submitPassword)} />}
      {...screenProps}
    >
      <ScrollContent>
        <ConnectionNotice />
        {hasPassword && (
          <FormField
            form={form}
            name="password"
            component={PasswordField}
            hint={t('settings.deletion.passwordHint')}
            autoComplete="current-password"
          />
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}
