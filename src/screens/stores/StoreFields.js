import { normalizeText } from '@prumo/domain/input';
import { BRAZILIAN_TIMEZONES, listForeignTimezones } from '@prumo/domain/stores';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import FormField from '../../components/fields/FormField';
import SelectField from '../../components/fields/SelectField';
import TaxIdField from '../../components/fields/TaxIdField';
import { selectStores } from '../../state/scope/selectors';
import describeTimezone from '../../utils/describeTimezone';

const LOCKED_FIELD_PROPS = { readOnly: true, icon: 'lock-outline', placeholder: '—' };

export default function StoreFields({ form, isTaxIdLocked = false }) {
  const { t } = useTranslation();
  const { id, companyId, timezone: initialTimezone } = form.formState.defaultValues;
  const typedName = normalizeText(useWatch({ control: form.control, name: 'name' }));
  const hasDuplicateName = useSelector(selectStores).some(
    (store) => store.companyId === companyId && store.id !== id && normalizeText(store.name) === typedName,
  );
  const timezoneOptions = useMemo(() => {
    const timezones = new Set([...BRAZILIAN_TIMEZONES, initialTimezone, ...listForeignTimezones()]);
    return [...timezones].map((timezone) => describeTimezone(t, timezone));
  }, [t, initialTimezone]);

  return (
    <>
      <FormField form={form} name="name" label={t('stores.form.name')} autoCapitalize="words" />
      {hasDuplicateName && <Banner message={t('stores.form.duplicateName')} />}
      <FormField
        form={form}
        name="taxId"
        component={TaxIdField}
        isOptional
        {...(isTaxIdLocked && LOCKED_FIELD_PROPS)}
        hint={t(isTaxIdLocked ? 'stores.form.taxIdLockedHint' : 'stores.form.taxIdHint')}
      />
      <FormField
        form={form}
        name="timezone"
        component={SelectField}
        label={t('stores.form.timezone')}
        hint={t('stores.form.timezoneHint')}
        options={timezoneOptions}
      />
    </>
  );
}
