import { getRunStatus } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import useTodayRuns from '../../../hooks/useTodayRuns';
import { buildSection } from '../../../utils/listSections';
import StartRunButton from './StartRunButton';
import TaskRunCard from './TaskRunCard';

const STATUSES_BY_GROUP = { late: ['late'], pending: ['pending', 'in_progress'], done: ['done'] };

/** The user's runs for today in the active store, grouped by status. */
export default function TaskList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, runs, now, unscheduledTemplates } = useTodayRuns();
  const items = Object.entries(STATUSES_BY_GROUP).flatMap(([groupName, statuses]) => {
    const groupRuns = runs.filter((run) => statuses.includes(getRunStatus(run, now)));
    return buildSection(t(`tasks.groups.${groupName}`), groupRuns);
  });

  return (
    <CardList
      list={list}
      items={items}
      renderItem={(run) => (
        <TaskRunCard run={run} now={now} onPress={() => navigation.navigate('ChecklistRun', { runId: run.id })} />
      )}
      emptyState={
        <EmptyState icon="clipboard-check-outline" title={t('tasks.emptyTitle')} message={t('tasks.emptyMessage')} />
      }
      footer={unscheduledTemplates.length > 0 && <StartRunButton templates={unscheduledTemplates} now={now} />}
    />
  );
}
