import { findNextTask, getTaskDelay, isRunOutstanding } from '@prumo/domain/checklists';
import { getLocalDate, getLocalTime } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import RunStatusBadge from '../../../components/RunStatusBadge';
import Touchable from '../../../components/Touchable';
import UnsentBadge from '../../../components/UnsentBadge';
import { SIZES } from '../../../theme';
import FinishTimingBadge from '../FinishTimingBadge';
import ScoreBadge from '../monitoring/scores/ScoreBadge';
import useRunTimeText from './useRunTimeText';

function describeNextStep(t, run, now) {
  if (!isRunOutstanding(run)) return null;
  const nextTask = findNextTask(run, now);
  if (!nextTask) return t('tasks.awaitsFinish');

  const opensAt = getTaskDelay(nextTask, run)?.opensAt;
  if (opensAt && opensAt > now) return t('tasks.nextTaskOpensAt', { time: getLocalTime(opensAt, run.timezone) });
  return run.status === 'missed' ? t('tasks.canFinishLate') : null;
}

export default function TaskRunSummary({ run, now, onPress }) {
  const { t } = useTranslation();
  const describeRunTime = useRunTimeText(now);
  const nextStep = describeNextStep(t, run, now);
  // Yesterday's overnight run is listed beside today's run of the same name.
  const isFromYesterday = run.date !== getLocalDate(now, run.timezone) && run.status !== 'missed';

  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <View>
        <AppText variant="heading">{run.name}</AppText>
        <AppText variant="caption">{describeRunTime(run)}</AppText>
      </View>
      <Row>
        <Fill>
          <Row isWrapped>
            <RunStatusBadge status={run.status} />
            <FinishTimingBadge run={run} />
            <ScoreBadge scorePercent={run.scorePercent} />
            {isFromYesterday && <Badge icon="calendar-arrow-left" label={t('tasks.fromYesterday')} />}
            <UnsentBadge groupId={run.id} />
          </Row>
        </Fill>
        <AppText variant="caption">{t('evidence.answeredCount', { replace: run })}</AppText>
      </Row>
      {nextStep && (
        <AppText variant="label" color="primary">
          {nextStep}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingVertical: SIZES.gap },
});
