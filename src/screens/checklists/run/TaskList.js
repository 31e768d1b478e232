import { isManagerRole } from '@prumo/domain/access';
import { listTaskSections } from '@prumo/domain/checklists';
import { getLocalDate } from '@prumo/domain/time';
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
import OwnActionList from '../correctiveActions/OwnActionList';
import ExtraAnswerNotices from './ExtraAnswerNotices';
import StartRunSheet from './StartRunSheet';
import TaskRunCard from './TaskRunCard';
import VacantRoleBanner from './VacantRoleBanner';

/** The user's runs for today in the active store, in the order in which they need attention. */
export default function TaskList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runs, now, unscheduledTemplates } = useTodayRuns();
  const list = useSyncedList(runs);
  const store = useActiveStore();
  const isClosed = store.closedDates.includes(getLocalDate(now, store.timezone));
  const canSchedule = isManagerRole(store.role);
  const canStartRun = unscheduledTemplates.length > 0;
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const items = listTaskSections(runs, now).flatMap(({ name, groups }) =>
    buildSection(
      t(`tasks.groups.${name}`),
      groups.map((group) => ({ ...group, isCompact: name === 'later' })),
    ),
  );

  const emptyState = isClosed ? (
    <EmptyState icon="door-closed" title={t('dashboard.closedToday')} />
  ) : (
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
        header={
          <>
            <ExtraAnswerNotices />
            <VacantRoleBanner runs={runs} />
            <OwnActionList storeId={store.id} now={now} />
          </>
        }
        renderItem={(group) => <TaskRunCard key={group.id} runs={group.runs} isCompact={group.isCompact} now={now} />}
        emptyState={emptyState}
        footer={canStartRun && startButton}
      />
      {isChoosingTemplate && (
        <StartRunSheet templates={unscheduledTemplates} now={now} onClose={() => setIsChoosingTemplate(false)} />
      )}
    </>
  );
}
