/** Copies `tasks` for a new template, each under an id from `createId`. Delays follow the new ids. */
export function copyTasks(tasks, createId) {
  const newIds = tasks.map(() => createId());
  const getNewId = (taskId) => newIds[tasks.findIndex(({ id }) => id === taskId)];
  return tasks.map((task, order) => ({
    ...task,
    id: newIds[order],
    order,
    ...(task.afterTaskId && { afterTaskId: getNewId(task.afterTaskId) }),
  }));
}

/** Returns `tasks` without the task `taskId` and without the delays that counted from it. */
export function removeTask(tasks, taskId) {
  return tasks
    .filter(({ id }) => id !== taskId)
    .map((task) => (task.afterTaskId === taskId ? { ...task, afterTaskId: null, delayMinutes: null } : task));
}

export function listReferencePhotoKeys(tasks) {
  return [...new Set(tasks.flatMap((task) => task.referencePhotoKey ?? []))];
}
