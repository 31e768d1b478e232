import { listFieldChanges, pickFields } from '../collections/index.js';
import { taskSchema } from './taskSchemas.js';

const TEMPLATE_FIELD_NAMES = ['name', 'isScored', 'allowUnscheduled', 'unscheduledRoles'];

const findTask = (tasks, id) => tasks.find((task) => task.id === id);
const listTitles = (tasks) => tasks.map((task) => task.title);

/** Returns what a user sets on `storedTask`, with the defaults of the fields that an older version lacks. */
function getTaskSettings(storedTask, tasks) {
  const { id, order, afterTaskId, referencePhotoKey, ...settings } =
    taskSchema.safeParse(storedTask).data ?? storedTask;
  return { ...settings, afterTask: findTask(tasks, afterTaskId)?.title };
}

function listPhotoChanges({ referencePhotoKey: previousKey = null }, { referencePhotoKey: key = null }) {
  return previousKey === key ? [] : [{ field: 'referencePhoto', from: previousKey && 'previous', to: key && 'new' }];
}

function listTaskChanges(previousTasks, tasks, task) {
  const previousTask = findTask(previousTasks, task.id);
  if (!previousTask) return [{ field: 'task', from: null, to: task.title }];
  return [
    ...listFieldChanges(getTaskSettings(previousTask, previousTasks), getTaskSettings(task, tasks)),
    ...listPhotoChanges(previousTask, task),
  ].map((change) => ({ ...change, taskTitle: task.title }));
}

function listOrderChanges(previousTasks, tasks) {
  const previousOrder = previousTasks.filter(({ id }) => findTask(tasks, id));
  const order = tasks.filter(({ id }) => findTask(previousTasks, id));
  const isReordered = order.some(({ id }, index) => id !== previousOrder[index].id);
  return isReordered ? [{ field: 'taskOrder', from: listTitles(previousOrder), to: listTitles(order) }] : [];
}

/** Lists the differences as `{field, from, to, taskTitle?}`. The field `task` is an added or removed task's title. */
export function listTemplateChanges(previousTemplate, template) {
  const [previousTasks, tasks] = [previousTemplate.tasks, template.tasks];
  const removedTasks = previousTasks.filter(({ id }) => !findTask(tasks, id));
  return [
    ...listFieldChanges(previousTemplate, pickFields(template, TEMPLATE_FIELD_NAMES)),
    ...removedTasks.map(({ title }) => ({ field: 'task', from: title, to: null })),
    ...tasks.flatMap((task) => listTaskChanges(previousTasks, tasks, task)),
    ...listOrderChanges(previousTasks, tasks),
  ];
}
