import { MAX_TASK_COUNT, removeTask } from '@prumo/domain/checklists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import FieldFrame from '../../../components/fields/FieldFrame';
import useAdapters from '../../../hooks/useAdapters';
import DraggableTaskRow from './DraggableTaskRow';
import TaskSheet from './TaskSheet';

/** Returns how many rows the task at `index` moves to make room for the dragged one. */
function getRowShift(index, drag) {
  if (!drag) return 0;
  if (index > drag.fromIndex && index <= drag.toIndex) return -1;
  return index < drag.fromIndex && index >= drag.toIndex ? 1 : 0;
}

/** Edits a template's tasks. They are reordered by dragging, or through the position field of each task. */
export default function TaskListField({ value: tasks, onChange, error }) {
  const { t } = useTranslation();
  const { crypto } = useAdapters();
  const [editedTask, setEditedTask] = useState(null);
  const [drag, setDrag] = useState(null);
  const isEditedTaskNew = !tasks.some(({ id }) => id === editedTask?.id);

  const listOtherTasks = (task) => tasks.filter(({ id }) => id !== task.id);

  function replaceTasks(nextTasks) {
    setEditedTask(null);
    setDrag(null);
    onChange(nextTasks.map((task, order) => ({ ...task, order })));
  }

  function insertTask(task, index) {
    const otherTasks = listOtherTasks(task);
    replaceTasks([...otherTasks.slice(0, index), task, ...otherTasks.slice(index)]);
  }

  function editNewTask() {
    const section = tasks.at(-1)?.section;
    setEditedTask({ id: crypto.createUuid(), order: tasks.length, title: '', evidence: 'check', unit: '°C', section });
  }

  return (
    <FieldFrame label={t('templates.tasks')} error={error && tasks.length === 0 ? t('templates.needsTask') : error}>
      <View>
        {tasks.map((task, index) => (
          <DraggableTaskRow
            key={task.id}
            task={task}
            index={index}
            rowCount={tasks.length}
            rowShift={getRowShift(index, drag)}
            onDrag={(toIndex) =>
              setDrag((current) => (current?.toIndex === toIndex ? current : { fromIndex: index, toIndex }))
            }
            onMove={(toIndex) => insertTask(task, toIndex)}
            onPress={() => setEditedTask({ ...task, order: index })}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        isCompact
        icon="plus"
        label={t('templates.addTask')}
        disabled={tasks.length >= MAX_TASK_COUNT}
        onPress={editNewTask}
      />
      {editedTask && (
        <TaskSheet
          task={editedTask}
          otherTasks={listOtherTasks(editedTask)}
          onSave={(task) => insertTask(task, task.order)}
          onDelete={isEditedTaskNew ? null : () => replaceTasks(removeTask(tasks, editedTask.id))}
          onClose={() => setEditedTask(null)}
        />
      )}
    </FieldFrame>
  );
}
