import { listUnansweredTasks } from '@prumo/domain/checklists';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { runClosed, runOpened } from '../../../state/checklists/locationSlice';
import RunOverview from './RunOverview';
import TaskStep from './TaskStep';

/** Shows one task of `run` at a time, starting at the first unanswered one, or the overview of all its tasks. */
export default function RunSteps({ run }) {
  const dispatch = useDispatch();
  const unansweredTasks = listUnansweredTasks(run.tasks, run.answers);
  const [taskId, setTaskId] = useState(run.finishedAt ? null : unansweredTasks[0]?.id);
  const task = run.tasks.find(({ id }) => id === taskId);
  const needsLocation = !run.finishedAt;

  useEffect(() => {
    if (!needsLocation) return undefined;
    dispatch(runOpened());
    return () => dispatch(runClosed());
  }, [dispatch, needsLocation]);

  function showNextTask() {
    const remainingTasks = unansweredTasks.filter(({ id }) => id !== taskId);
    const nextTask = remainingTasks.find(({ order }) => order > task.order) ?? remainingTasks[0];
    setTaskId(nextTask?.id);
  }

  if (!task) return <RunOverview run={run} onOpenTask={setTaskId} />;
  // A template edit can change the evidence type of the task on screen.
  return (
    <TaskStep
      key={`${task.id}/${task.evidence}`}
      run={run}
      task={task}
      onSaved={showNextTask}
      onShowOverview={() => setTaskId(null)}
    />
  );
}
