import { KITCHEN_ROLES } from '@prumo/domain/access';
import { templateFieldsSchema } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { deleteTemplate, saveTemplate } from '../../../state/checklists/planningThunks';
import { selectIsTemplateScheduled } from '../../../state/checklists/planningSelectors';
import EquipmentNotice from './EquipmentNotice';
import TaskListField from './TaskListField';
import UnscheduledFields from './UnscheduledFields';

/** Route parameters: `template` to edit, or `draft` with the first values of a new one. */
export default function TemplateFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { companyId, companyName } = useActiveStore();
  const { template, draft } = route.params;
  const form = useSchemaForm(templateFieldsSchema, { unscheduledRoles: KITCHEN_ROLES, ...(template ?? draft) });
  const isScheduled = useSelector((state) => selectIsTemplateScheduled(state, template ?? draft));

  async function saveFields(fields) {
    await dispatch(saveTemplate(template, { ...fields, companyId }));
    navigation.goBack();
  }

  async function removeTemplate() {
    await dispatch(deleteTemplate(template));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(template ? 'templates.edit' : 'templates.new')}
      subtitle={companyName}
      form={form}
      onSubmit={saveFields}
      deletion={
        template && {
          title: t('templates.deleteTitle'),
          message: t('templates.deleteMessage'),
          rejectionMessage: isScheduled ? t('errors.template_in_use') : null,
          onDelete: removeTemplate,
        }
      }
    >
      <FormField form={form} name="name" label={t('common.name')} placeholder={t('templates.nameExample')} />
      <FormField form={form} name="tasks" component={TaskListField} />
      <EquipmentNotice form={form} />
      <UnscheduledFields form={form} />
      <FormField
        form={form}
        name="isScored"
        component={SwitchField}
        label={t('templates.isScored')}
        hint={t('templates.isScoredHint')}
      />
    </FormScreen>
  );
}
