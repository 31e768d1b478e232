import { EVIDENCE_TYPES, taskSchema } from '@prumo/domain/checklists';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import SwitchField from '../../../components/fields/SwitchField';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import useSchemaForm from '../../../hooks/useSchemaForm';
import TaskPositionField from './TaskPositionField';

export default function TaskSheet({ task, taskCount, onSave, onDelete, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(taskSchema, task);
  const [evidence, title] = useWatch({ control: form.control, name: ['evidence', 'title'] });
  const submitTask = form.handleSubmit((fields) => onSave(fields));

  // Dismissing the sheet keeps what was typed. Nothing is stored until the template is saved.
  return (
    <Sheet
      title={t('templates.task')}
      onClose={title.trim() ? () => submitTask() : onClose}
      footer={<Button label={t('common.done')} onPress={submitTask} />}
    >
      <FormField
        form={form}
        name="title"
        label={t('templates.taskTitle')}
        placeholder={t('templates.taskTitleExample')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <FormField
        form={form}
        name="evidence"
        component={ChipsField}
        label={t('templates.evidence')}
        options={EVIDENCE_TYPES.map((value) => ({ value, label: t(`evidence.${value}`) }))}
      />
      {evidence === 'number' && (
        <Row style={styles.limits}>
          {['min', 'max'].map((name) => (
            <Fill key={name}>
              <FormField
                form={form}
                name={name}
                component={NumberField}
                isSigned
                label={t(`templates.${name}`)}
                placeholder={t('templates.noLimit')}
              />
            </Fill>
          ))}
          <Fill>
            <FormField form={form} name="unit" isOptional label={t('templates.unit')} autoCapitalize="none" />
          </Fill>
        </Row>
      )}
      {evidence !== 'photo' && (
        <FormField form={form} name="requirePhoto" component={SwitchField} label={t('templates.requirePhoto')} />
      )}
      <FormField form={form} name="requireLocation" component={SwitchField} label={t('templates.requireLocation')} />
      <FormField form={form} name="allowSkip" component={SwitchField} label={t('templates.allowSkip')} />
      {taskCount > 1 && <FormField form={form} name="order" component={TaskPositionField} taskCount={taskCount} />}
      {onDelete && <Button variant="danger" isCompact label={t('templates.removeTask')} onPress={onDelete} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  limits: { alignItems: 'flex-start' },
});
