import { isManagerRole } from '@prumo/domain/access';
import { getRunStatus } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import useTodayRuns from '../../../hooks/useTodayRuns';
import { buildSection } from '../../../utils/listSections';
import StartRunSheet from './StartRunSheet';
import TaskRunCard from './TaskRunCard';

const STATUSES_BY_GROUP = { late: ['late'], pending: ['pending', 'in_progress'], done: ['done'] };

/** The user's runs for today in the active store, grouped by status. */
export default function TaskList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runs, now, unscheduledTemplates } = useTodayRuns();
  const list = useSyncedList(runs);
  const canSchedule = isManagerRole(useActiveStore().role);
  const canStartRun = unscheduledTemplates.length > 0;
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const items = Object.entries(STATUSES_BY_GROUP).flatMap(([groupName, statuses]) => {
    const groupRuns = runs.filter((run) => statuses.includes(getRunStatus(run, now)));
    return buildSection(t(`tasks.groups.${groupName}`), groupRuns);
  });

  const emptyState = (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('tasks.emptyTitle')}
      message={t(canSchedule ? 'tasks.emptyMessage' : 'tasks.emptyStaffMessage')}
      actionLabel={t('dashboard.scheduleChecklist')}
      onAction={canSchedule && !canStartRun ? () => navigation.navigate('Schedules') : null}
    />
  );
  const startButton = (
    <Button
      variant="secondary"
      icon="plus"
      label={t('tasks.startUnscheduled')}
      onPress={() => setIsChoosingTemplate(true)}
    />
  );

  return (
    <>
      <CardList
        list={list}
        items={items}
        renderItem={(run) => (
          <TaskRunCard run={run} now={now} onPress={() => navigation.navigate('ChecklistRun', { runId: run.id })} />
        )}
        emptyState={emptyState}
        footer={canStartRun && startButton}
      />
      {isChoosingTemplate && (
        <StartRunSheet templates={unscheduledTemplates} now={now} onClose={() => setIsChoosingTemplate(false)} />
      )}
    </>
  );
}
