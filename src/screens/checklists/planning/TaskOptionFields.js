import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import FormField from '../../../components/fields/FormField';
import DelayFields from './DelayFields';
import ReferencePhotoField from './ReferencePhotoField';

/** The section, guidance and delay of the form's task. `otherTasks` are the rest of its template, in order. */
export default function TaskOptionFields({ form, otherTasks }) {
  const { t } = useTranslation();
  const [order, section] = useWatch({ control: form.control, name: ['order', 'section'] });
  const sections = [...new Set(otherTasks.flatMap((task) => task.section ?? []))];

  return (
    <>
      <FormField
        form={form}
        name="section"
        isOptional
        label={t('templates.section')}
        placeholder={t('templates.sectionExample')}
      />
      {sections.length > 0 && (
        <ChipRow
          options={sections.map((name) => ({ value: name, label: name }))}
          value={section}
          onChange={(name) => form.setValue('section', name)}
        />
      )}
      <FormField
        form={form}
        name="instructions"
        isOptional
        multiline
        label={t('templates.instructions')}
        placeholder={t('templates.instructionsExample')}
      />
      <FormField form={form} name="referencePhotoKey" component={ReferencePhotoField} />
      <DelayFields form={form} earlierTasks={otherTasks.slice(0, order)} />
    </>
  );
}
