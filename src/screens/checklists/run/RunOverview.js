import { findNextTask } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';
import { finishRun } from '../../../state/checklists/runThunks';
import RunTimeBanner from './RunTimeBanner';
import TaskSummaryList from './TaskSummaryList';

/** All tasks of `run` with their answers. Until the finish, tapping one answers it again. */
export default function RunOverview({ run, onOpenTask }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useActiveStore();
  const nextTask = findNextTask(run, useNow());

  async function confirmFinish() {
    const question = { title: t('run.finishTitle'), message: t('run.finishMessage'), confirmLabel: t('run.finishNow') };
    if (!(await requestConfirmation(question))) return;
    await dispatch(finishRun(run));
    navigation.goBack();
  }

  const mainAction = nextTask ? (
    <Button label={t('run.continue')} onPress={() => onOpenTask(nextTask.id)} />
  ) : (
    <Button icon="check-all" label={t('run.finish')} onPress={confirmFinish} />
  );

  return (
    <Screen title={run.name} subtitle={store.name} headerLineCount={1} mainAction={!run.finishedAt && mainAction}>
      <ScrollContent>
        <RunTimeBanner run={run} />
        {run.finishedAt && (
          <Banner
            variant="info"
            icon="lock-outline"
            message={t('run.locked', { time: formatTime(run.finishedAt, store.timezone) })}
          />
        )}
        <TaskSummaryList run={run} onOpenTask={onOpenTask} />
      </ScrollContent>
    </Screen>
  );
}
