import { listGrantableRoles } from '@prumo/domain/members';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import useCompanyStores from '../../../hooks/useCompanyStores';
import { selectActiveMembership } from '../../../state/scope/selectors';
import buildRecordOptions from '../../../utils/buildRecordOptions';

/** Edits `role` and `storeIds`, offering only what the user may grant. */
export default function AccessFields({ form, storesHint }) {
  const { t } = useTranslation();
  const actor = useSelector(selectActiveMembership);
  const stores = useCompanyStores();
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
        <FormField
          form={form}
          name="storeIds"
          component={SelectField}
          isMultiple
          label={t('stores.title')}
          hint={storesHint}
          options={buildRecordOptions(stores)}
        />
      )}
    </>
  );
}
