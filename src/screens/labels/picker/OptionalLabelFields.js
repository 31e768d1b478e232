import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import SectionTitle from '../../../components/SectionTitle';

export default function OptionalLabelFields({ form }) {
  const { t } = useTranslation();
  const manufacturerExpiryDate = useWatch({ control: form.control, name: 'manufacturerExpiryDate' });
  const removeDate = () => form.setValue('manufacturerExpiryDate', null, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <SectionTitle>{t('labels.form.optional')}</SectionTitle>
      {['quantity', 'brand', 'lot'].map((name) => (
        <FormField key={name} form={form} name={name} label={t(`labels.form.${name}`)} isOptional />
      ))}
      <FormField
        form={form}
        name="manufacturerExpiryDate"
        component={DateTimeField}
        label={t('labels.form.manufacturerExpiry')}
        hint={t('labels.form.manufacturerExpiryHint')}
      />
      {manufacturerExpiryDate && (
        <Button variant="text" isCompact label={t('labels.form.removeDate')} onPress={removeDate} />
      )}
    </>
  );
}
