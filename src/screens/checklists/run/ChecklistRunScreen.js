import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import LoadingState from '../../../components/LoadingState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useTodayRuns from '../../../hooks/useTodayRuns';
import RunSteps from './RunSteps';

/** Route parameters: `runId`, and `newRun` for a run that is not on the user's list: unscheduled, or someone else's. */
export default function ChecklistRunScreen({ route }) {
  const { t } = useTranslation();
  const { runId, newRun } = route.params;
  const { list, runs, storedRuns } = useTodayRuns();
  // The run stays open when it leaves today's list, as at midnight or after a reassignment.
  const [run, setRun] = useState(newRun);
  const hasRunId = (candidate) => candidate?.id === runId;
  const latestRun = storedRuns.find(hasRunId) ?? (hasRunId(run) ? run : runs.find(hasRunId));
  if (latestRun !== run) setRun(latestRun);

  if (latestRun) return <RunSteps key={runId} run={latestRun} />;
  return (
    <Screen title={t('run.title')}>
      {list.hasData ? (
        <ScrollContent>
          <EmptyState
            icon="clipboard-off-outline"
            title={t('run.unavailableTitle')}
            message={t('run.unavailableMessage')}
          />
        </ScrollContent>
      ) : (
        <LoadingState error={list.error} onRetry={list.refresh} />
      )}
    </Screen>
  );
}
