import { listStoreSchedules } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectPlannedSchedules, selectRoutines } from '../../../state/checklists/planningSelectors';
import { selectTemplates } from '../../../state/checklists/selectors';
import { buildSection } from '../../../utils/listSections';
import ScheduleCard from './ScheduleCard';

export default function SchedulesScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const routines = useSelector((state) => selectRoutines(state, store.companyId));
  const schedules = useSelector((state) => selectPlannedSchedules(state, store.companyId));
  const needsTemplate = useSelector((state) => selectTemplates(state, store.companyId).length === 0);

  const items = [
    ...routines.map((routine) => ({
      id: routine.id,
      routine,
      schedules: listStoreSchedules(routine, store.id, schedules),
    })),
    ...schedules
      .filter((schedule) => schedule.storeId === store.id && !schedule.routineId)
      .map((schedule) => ({ id: schedule.id, schedules: [schedule] })),
  ];
  const storeItems = items
    .filter((item) => item.schedules.length > 0)
    .sort((left, right) => left.schedules[0].startTime.localeCompare(right.schedules[0].startTime));
  const otherItems = items.filter((item) => item.schedules.length === 0 && item.routine.isEditable);
  const list = useSyncedList([...storeItems, ...buildSection(t('routines.otherStores'), otherItems)]);

  const mainAction = needsTemplate ? (
    <Button label={t('schedules.createTemplate')} onPress={() => navigation.navigate('Templates')} />
  ) : (
    <Button icon="plus" label={t('schedules.add')} onPress={() => navigation.navigate('RoutineForm', {})} />
  );

  return (
    <Screen title={t('schedules.title')} subtitle={store.name} mainAction={mainAction}>
      <CardList
        list={list}
        renderItem={(item) => <ScheduleCard routine={item.routine} schedules={item.schedules} />}
        emptyState={
          <EmptyState
            icon="calendar-clock-outline"
            title={t('schedules.emptyTitle')}
            message={t(needsTemplate ? 'schedules.needsTemplate' : 'schedules.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
