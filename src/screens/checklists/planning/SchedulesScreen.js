import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import UnsentBadge from '../../../components/UnsentBadge';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectSchedules, selectTemplates } from '../../../state/checklists/selectors';
import { selectMembers } from '../../../state/members/selectors';
import FactList from '../FactList';

const WEEKDAY_COUNT = 7;

export default function SchedulesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const store = useActiveStore();
  const list = useSyncedList(useSelector((state) => selectSchedules(state, store.id)));
  const templates = useSelector((state) => selectTemplates(state, store.companyId));
  const members = useSelector((state) => selectMembers(state, store.companyId));
  const needsTemplate = templates.length === 0;

  function renderSchedule(schedule) {
    const { weekdays, startTime, dueTime, assigneeId, assigneeRole } = schedule;
    const template = templates.find(({ id }) => id === schedule.templateId);
    const days =
      weekdays.length === WEEKDAY_COUNT
        ? t('schedules.everyDay')
        : weekdays.map((weekday) => t(`calendar.shortWeekdays.${weekday}`)).join(', ');
    const assigneeName = assigneeRole
      ? t(`schedules.roles.${assigneeRole}`)
      : formatPersonName(members.find(({ userId }) => userId === assigneeId)?.name);

    return (
      <Card
        stripe={schedule.active ? 'done' : 'missed'}
        onPress={() => navigation.navigate('ScheduleForm', { schedule })}
      >
        <AppText variant="heading">{template?.name ?? t('schedules.deletedTemplate')}</AppText>
        <FactList
          isMultiline
          facts={{
            time: `${days} · ${t('evidence.window', { start: startTime, due: dueTime })}`,
            person: assigneeName,
          }}
        />
        {!schedule.active && <Badge icon="pause" label={t('schedules.paused')} />}
        <UnsentBadge groupId={schedule.id} />
      </Card>
    );
  }

  const mainAction = needsTemplate ? (
    <Button label={t('schedules.createTemplate')} onPress={() => navigation.navigate('Templates')} />
  ) : (
    <Button icon="plus" label={t('schedules.add')} onPress={() => navigation.navigate('ScheduleForm', {})} />
  );

  return (
    <Screen title={t('schedules.title')} subtitle={store.name} mainAction={mainAction}>
      <CardList
        list={list}
        items={[...list.records].sort((left, right) => left.startTime.localeCompare(right.startTime))}
        renderItem={renderSchedule}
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
