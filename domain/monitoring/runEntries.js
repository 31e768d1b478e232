import { listUnansweredTasks } from '../checklists/index.js';

/**
 * Lists everything recorded for `run` as `{id, kind, task, answer}`, in task order. `kind` is counted, replaced (after
 * the answer that replaced it), unanswered (with a null `answer`) or conflicting (last). Answers to tasks that only
 * another template version has follow the run's own tasks.
 */
export function listRunEntries({ tasks, answers, previousAnswers, conflictingAnswers }) {
  const toEntries = (kind, kindAnswers) =>
    kindAnswers.map((answer) => ({ id: answer.id, kind, task: answer.task, answer }));
  const entries = [
    ...toEntries('counted', answers),
    ...toEntries('replaced', previousAnswers).reverse(),
    ...listUnansweredTasks(tasks, answers).map((task) => ({ id: task.id, kind: 'unanswered', task, answer: null })),
  ];
  const taskIds = [...tasks.map((task) => task.id), ...answers.map((answer) => answer.taskDefId)];
  entries.sort((left, right) => taskIds.indexOf(left.task.id) - taskIds.indexOf(right.task.id));
  return [...entries, ...toEntries('conflicting', conflictingAnswers)];
}
