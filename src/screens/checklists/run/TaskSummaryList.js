import { getLatestAnswers, getTaskDelay, isRunOutstanding, isTaskOpen } from '@prumo/domain/checklists';
import SectionTitle from '../../../components/SectionTitle';
import useNow from '../../../hooks/useNow';
import ScoreCard from '../monitoring/scores/ScoreCard';
import useSectionTitles from '../useSectionTitles';
import TaskSummaryCard from './TaskSummaryCard';

/** The score of `run`, if it has one, and its tasks by section. */
export default function TaskSummaryList({ run, onOpenTask }) {
  const now = useNow();
  const insertSectionTitles = useSectionTitles();
  const answersByTaskId = getLatestAnswers(run.answers);

  const renderTask = (task) => (
    <TaskSummaryCard
      key={task.id}
      task={answersByTaskId.get(task.id)?.task ?? task}
      answer={answersByTaskId.get(task.id)}
      delay={isTaskOpen(task, run, now) ? null : getTaskDelay(task, run)}
      onPress={isRunOutstanding(run) ? () => onOpenTask(task.id) : undefined}
    />
  );

  return (
    <>
      <ScoreCard run={run} />
      {insertSectionTitles(run.tasks).map((item) =>
        item.sectionTitle ? <SectionTitle key={item.id}>{item.sectionTitle}</SectionTitle> : renderTask(item),
      )}
    </>
  );
}
