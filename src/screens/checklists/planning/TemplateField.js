import { sortByName } from '@prumo/domain/input';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SelectField from '../../../components/fields/SelectField';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectTemplates } from '../../../state/checklists/selectors';
import buildRecordOptions from '../../../utils/buildRecordOptions';

export default function TemplateField(fieldProps) {
  const { t } = useTranslation();
  const { companyId } = useActiveStore();
  const templates = useSelector((state) => selectTemplates(state, companyId));
  return (
    <SelectField label={t('schedules.template')} options={buildRecordOptions(sortByName(templates))} {...fieldProps} />
  );
}
