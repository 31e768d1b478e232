import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import FieldFrame from '../../../components/fields/FieldFrame';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import SwitchField from '../../../components/fields/SwitchField';

/** Makes the form's task open some minutes after one of `earlierTasks`. */
export default function DelayFields({ form, earlierTasks }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'afterTaskId' });
  if (earlierTasks.length === 0 && !field.value) return null;

  return (
    <>
      <SwitchField
        label={t('templates.isDelayed')}
        hint={t('templates.isDelayedHint')}
        value={Boolean(field.value)}
        onChange={(isEnabled) => field.onChange(isEnabled ? earlierTasks.at(-1).id : null)}
      />
      {field.value && (
        <>
          <FormField form={form} name="delayMinutes" component={NumberField} unit="min" label={t('templates.delay')} />
          <FieldFrame label={t('templates.afterTask')}>
            <ChipRow
              options={earlierTasks.map(({ id, title }) => ({ value: id, label: title }))}
              value={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
        </>
      )}
    </>
  );
}
