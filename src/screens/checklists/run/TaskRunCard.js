import { getRunStatus, listUnansweredTasks } from '@prumo/domain/checklists';
import { getLocalDate, HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import RunStatusBadge, { RUN_STATUS_STYLES } from '../../../components/RunStatusBadge';
import UnsentBadge from '../../../components/UnsentBadge';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import ScoreBadge from '../monitoring/scores/ScoreBadge';

export default function TaskRunCard({ run, now, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { timezone } = useActiveStore();
  const status = getRunStatus(run, now);
  const answeredCount = run.tasks.length - listUnansweredTasks(run.tasks, run.answers).length;
  // Yesterday's overnight run is listed beside today's run of the same name.
  const isFromYesterday = run.date !== getLocalDate(now, timezone);

  function describeTime() {
    if (run.finishedAt) return t('tasks.finishedAt', { time: formatTime(run.finishedAt, timezone) });
    if (!run.scheduleId) return t('tasks.unscheduled');

    const due = formatTime(run.dueAt, timezone);
    if (status !== 'late') return t('evidence.window', { start: formatTime(run.startAt, timezone), due });
    const delayMs = Date.parse(now) - Date.parse(run.dueAt);
    const delay = delayMs < HOUR_MS ? `${Math.ceil(delayMs / MINUTE_MS)} min` : `${Math.floor(delayMs / HOUR_MS)} h`;
    return t('tasks.lateBy', { due, delay });
  }

  return (
    <Card stripe={RUN_STATUS_STYLES[status].color} onPress={onPress}>
      <View>
        <AppText variant="heading">{run.name}</AppText>
        <AppText variant="caption">{describeTime()}</AppText>
      </View>
      <Row>
        <Fill>
          <Row isWrapped>
            <RunStatusBadge status={status} />
            <ScoreBadge scorePercent={run.scorePercent} />
            {isFromYesterday && <Badge icon="calendar-arrow-left" label={t('tasks.fromYesterday')} />}
            <UnsentBadge groupId={run.id} />
          </Row>
        </Fill>
        <AppText variant="caption">
          {t('evidence.answeredCount', { answeredCount, taskCount: run.tasks.length })}
        </AppText>
      </Row>
    </Card>
  );
}
