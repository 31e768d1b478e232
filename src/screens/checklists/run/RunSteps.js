import { findNextTask, isRunOutstanding, isTaskOpen } from '@prumo/domain/checklists';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import useNow from '../../../hooks/useNow';
import { runClosed, runOpened } from '../../../state/checklists/locationSlice';
import DelayedTaskStep from './DelayedTaskStep';
import RunOverview from './RunOverview';
import TaskStep from './TaskStep';

/** Shows one task of `run` at a time, starting at the first unanswered one, or the overview of all its tasks. */
export default function RunSteps({ run }) {
  const dispatch = useDispatch();
  const now = useNow();
  const [{ taskId, previousTask }, setStep] = useState(() => ({
    taskId: isRunOutstanding(run) ? findNextTask(run, now)?.id : null,
  }));
  const task = run.tasks.find(({ id }) => id === taskId);
  const needsLocation = isRunOutstanding(run);

  useEffect(() => {
    if (!needsLocation) return undefined;
    dispatch(runOpened());
    return () => dispatch(runClosed());
  }, [dispatch, needsLocation]);

  const openTask = (id) => setStep({ taskId: id });
  const showNextTask = () => setStep({ taskId: findNextTask(run, now, task)?.id, previousTask: task });

  if (!task) return <RunOverview run={run} onOpenTask={openTask} />;
  const Step = isTaskOpen(task, run, now) ? TaskStep : DelayedTaskStep;
  // A template edit can change the evidence type of the task on screen.
  return (
    <Step
      key={`${task.id}/${task.evidence}`}
      run={run}
      task={task}
      previousTask={previousTask}
      onSaved={showNextTask}
      onOpenTask={openTask}
      onShowOverview={() => openTask(null)}
    />
  );
}
