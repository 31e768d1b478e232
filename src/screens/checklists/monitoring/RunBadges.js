import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import RunStatusBadge from '../../../components/RunStatusBadge';
import FinishTimingBadge from '../FinishTimingBadge';
import FlagBadge from './FlagBadge';
import ScoreBadge from './scores/ScoreBadge';

export default function RunBadges({ run }) {
  const { t } = useTranslation();
  const resolvedAlertCount = run.alertCount - run.openAlertCount;
  const flags = run.flags.filter((flag) => !(run.finishedEarly && flag === 'early_answer'));
  return (
    <Row isWrapped gap={6}>
      <RunStatusBadge status={run.status} />
      <FinishTimingBadge run={run} />
      <ScoreBadge scorePercent={run.scorePercent} />
      {run.openAlertCount > 0 && (
        <Badge color="late" icon="alert" label={t('alerts.openCount', { count: run.openAlertCount })} />
      )}
      {resolvedAlertCount > 0 && (
        <Badge icon="check-decagram-outline" label={t('alerts.resolvedCount', { count: resolvedAlertCount })} />
      )}
      {flags.map((flag) => (
        <FlagBadge key={flag} flag={flag} />
      ))}
      {run.conflictingCount > 0 && (
        <Badge icon="call-split" label={t('evidence.conflictingCount', { count: run.conflictingCount })} />
      )}
    </Row>
  );
}
