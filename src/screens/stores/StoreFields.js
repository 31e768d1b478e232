import { BRAZILIAN_TIMEZONES, listForeignTimezones } from '@prumo/domain/stores';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import SelectField from '../../components/fields/SelectField';
import TaxIdField from '../../components/fields/TaxIdField';
import describeTimezone from './describeTimezone';

const LOCKED_FIELD_PROPS = { readOnly: true, icon: 'lock-outline', placeholder: '—' };

export default function StoreFields({ form, isTaxIdLocked = false }) {
  const { t } = useTranslation();
  const initialTimezone = form.formState.defaultValues.timezone;
  const timezoneOptions = useMemo(() => {
    const timezones = new Set([...BRAZILIAN_TIMEZONES, initialTimezone, ...listForeignTimezones()]);
    return [...timezones].map((timezone) => describeTimezone(t, timezone));
  }, [t, initialTimezone]);

  return (
    <>
      <FormField form={form} name="name" label={t('stores.form.name')} autoCapitalize="words" />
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
