import { EVIDENCE_TYPES, taskSchema } from '@prumo/domain/checklists';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import MoreOptions from '../../../components/MoreOptions';
import Sheet from '../../../components/Sheet';
import useSchemaForm from '../../../hooks/useSchemaForm';
import ReadingFields from './ReadingFields';
import TaskOptionFields from './TaskOptionFields';
import TaskPositionField from './TaskPositionField';

/** Edits `task`. `otherTasks` are the rest of its template, in order. */
export default function TaskSheet({ task, otherTasks, onSave, onDelete, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(taskSchema, { usesEquipmentLimits: true, ...task });
  const [evidence, title] = useWatch({ control: form.control, name: ['evidence', 'title'] });
  const submitTask = form.handleSubmit((fields) => onSave(fields));
  const taskCount = otherTasks.length + 1;
  const hasOptions = Boolean(task.section || task.instructions || task.referencePhotoKey || task.afterTaskId);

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
      {evidence === 'number' && <ReadingFields form={form} />}
      {evidence !== 'photo' && (
        <FormField form={form} name="requirePhoto" component={SwitchField} label={t('templates.requirePhoto')} />
      )}
      <FormField form={form} name="requireLocation" component={SwitchField} label={t('templates.requireLocation')} />
      <FormField form={form} name="allowSkip" component={SwitchField} label={t('templates.allowSkip')} />
      {taskCount > 1 && <FormField form={form} name="order" component={TaskPositionField} taskCount={taskCount} />}
      <MoreOptions isInitiallyOpen={hasOptions}>
        <TaskOptionFields form={form} otherTasks={otherTasks} />
      </MoreOptions>
      {onDelete && <Button variant="danger" isCompact label={t('templates.removeTask')} onPress={onDelete} />}
    </Sheet>
  );
}
