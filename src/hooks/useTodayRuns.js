import { listTodayRuns } from '@prumo/domain/checklists';
import { getAssignmentsSource, getMyRunsSource } from '../state/checklists/sources';
import useActiveStore from './useActiveStore';
import useList, { LIVE_POLLING } from './useList';
import useNow from './useNow';

const NO_ASSIGNMENTS = { schedules: [], templates: [], excludedRunIds: [] };

/** Returns the user's runs for today in the active store, with `list` in the shape that CardList takes. */
export default function useTodayRuns() {
  const store = useActiveStore();
  const now = useNow();
  const runList = useList(getMyRunsSource(store.id), LIVE_POLLING);
  const assignmentList = useList(getAssignmentsSource(store.id), LIVE_POLLING);
  const assignments = assignmentList.document ?? NO_ASSIGNMENTS;
  // A derived run has no answers, so none is shown before the stored runs have been read.
  const hasData = runList.hasData || (runList.isLoaded && assignmentList.hasData);

  return {
    now,
    runs: hasData ? listTodayRuns({ storedRuns: runList.records, assignments, store, now }) : [],
    storedRuns: runList.records,
    unscheduledTemplates: assignments.templates.filter((template) => template.allowUnscheduled),
    list: { ...runList, hasData, refresh: () => Promise.all([runList.refresh(), assignmentList.refresh()]) },
  };
}
