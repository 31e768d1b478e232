import { listGrantableRoles } from '@prumo/domain/members';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import { selectActiveMembership } from '../../../state/scope/selectors';
import StoresField from './StoresField';

/** Edits `role` and `storeIds`, offering only what the user may grant. */
export default function AccessFields({ form, storesHint }) {
  const { t } = useTranslation();
  const actor = useSelector(selectActiveMembership);
  const selectedRole = useWatch({ control: form.control, name: 'role' });

  return (
    <>
      <FormField
        form={form}
        name="role"
        component={ChipsField}
        label={t('members.access.role')}
        hint={t(`members.access.roleHints.${selectedRole}`)}
        options={listGrantableRoles(actor).map((role) => ({ value: role, label: t(`roles.${role}`) }))}
      />
      {selectedRole === 'owner' ? (
        <Banner message={t('members.access.ownerWarning')} />
      ) : (
        <StoresField form={form} hint={storesHint} />
      )}
    </>
  );
}
