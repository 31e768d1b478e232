import { MAX_REPORT_PHOTO_COUNT } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import FormField from '../../../../components/fields/FormField';
import SelectField from '../../../../components/fields/SelectField';
import SwitchField from '../../../../components/fields/SwitchField';

export default function ReportContentFields({ form, templates, format }) {
  const { t } = useTranslation();
  return (
    <>
      {templates.length > 1 && (
        <FormField
          form={form}
          name="templateIds"
          component={SelectField}
          isMultiple
          label={t('inspection.checklists')}
          placeholder={t('inspection.allChecklists')}
          options={templates.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {format === 'pdf' && (
        <>
          <FormField
            form={form}
            name="includesAnswers"
            component={SwitchField}
            label={t('inspection.includeAnswers')}
            hint={t('inspection.includeAnswersHint')}
          />
          <FormField
            form={form}
            name="includesPhotos"
            component={SwitchField}
            label={t('inspection.includePhotos')}
            hint={t('inspection.includePhotosHint', { limit: MAX_REPORT_PHOTO_COUNT })}
          />
        </>
      )}
    </>
  );
}
