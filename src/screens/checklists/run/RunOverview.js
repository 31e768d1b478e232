import { findNextTask, isRunOutstanding } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useNow from '../../../hooks/useNow';
import FinishBanner from './FinishBanner';
import RunTimeBanner from './RunTimeBanner';
import TaskSummaryList from './TaskSummaryList';
import useFinishConfirmation from './useFinishConfirmation';

/** All tasks of `run` with their answers. Until the finish, tapping one answers it again. */
export default function RunOverview({ run, onOpenTask }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const nextTask = findNextTask(run, useNow());
  const isOutstanding = isRunOutstanding(run);
  const awaitsFinish = isOutstanding && !nextTask;
  const confirmFinish = useFinishConfirmation(run, awaitsFinish);

  const mainAction = nextTask ? (
    <Button label={t('run.continue')} onPress={() => onOpenTask(nextTask.id)} />
  ) : (
    <Button icon="check-all" label={t('run.finish')} onPress={confirmFinish} />
  );

  return (
    <Screen title={run.name} subtitle={store.name} headerLineCount={1} mainAction={isOutstanding && mainAction}>
      <ScrollContent>
        <RunTimeBanner run={run} />
        {run.finishedAt && <FinishBanner run={run} />}
        {awaitsFinish && <Banner variant="info" icon="check-all" message={t('run.awaitsFinish')} />}
        <TaskSummaryList run={run} onOpenTask={onOpenTask} />
      </ScrollContent>
    </Screen>
  );
}
