import { useTranslation } from 'react-i18next';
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
import useList from '../../../hooks/useList';
import { getSchedulesSource, getTemplatesSource } from '../../../state/checklists/sources';
import { getMembersSource } from '../../../state/members/sources';
import FactList from '../FactList';

const WEEKDAY_COUNT = 7;

export default function SchedulesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const store = useActiveStore();
  const list = useList(getSchedulesSource(store.id));
  const templateList = useList(getTemplatesSource(store.companyId));
  const { records: members } = useList(getMembersSource(store.companyId));
  const needsTemplate = templateList.hasData && templateList.records.length === 0;

  function renderSchedule(schedule) {
    const { weekdays, startTime, dueTime, assigneeId, assigneeRole } = schedule;
    const template = templateList.records.find(({ id }) => id === schedule.templateId);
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
        <AppText variant="heading">
          {template?.name ?? (templateList.hasData && t('schedules.deletedTemplate'))}
        </AppText>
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
