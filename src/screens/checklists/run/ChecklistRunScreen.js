import { isEarlyForRun, isRoundLocked, isRunOutstanding } from '@prumo/domain/checklists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useNow from '../../../hooks/useNow';
import useStoreRuns from '../../../hooks/useStoreRuns';
import { selectRun } from '../../../state/checklists/selectors';
import EarlyRunNotice from './EarlyRunNotice';
import RunSteps from './RunSteps';

/** Route parameters: `runId`, and `newRun` for a run that is not on the user's list: unscheduled, or someone else's. */
export default function ChecklistRunScreen({ route }) {
  const { t } = useTranslation();
  const { runId, newRun } = route.params;
  const now = useNow();
  const runs = useStoreRuns(useActiveStore().id, now);
  const [earlyRunId, setEarlyRunId] = useState(null);
  const storedRun = useSelector((state) => selectRun(state, runId));
  // The run stays open when it leaves today's list, as at midnight or after a reassignment.
  const [run, setRun] = useState(newRun);
  const hasRunId = (candidate) => candidate?.id === runId;
  const openRun = hasRunId(run) ? run : runs.find(hasRunId);
  const latestRun = storedRun && !storedRun.cancelledAt ? storedRun : openRun;
  if (latestRun !== run) setRun(latestRun);

  if (latestRun && isRunOutstanding(latestRun) && isEarlyForRun(latestRun, now) && earlyRunId !== runId) {
    const isLocked = isRoundLocked(latestRun, runs, now);
    return <EarlyRunNotice run={latestRun} isLocked={isLocked} onStart={() => setEarlyRunId(runId)} />;
  }
  if (latestRun) return <RunSteps key={runId} run={latestRun} />;
  return (
    <Screen title={t('run.title')}>
      <ScrollContent>
        <EmptyState
          icon="clipboard-off-outline"
          title={t('run.unavailableTitle')}
          message={t('run.unavailableMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
