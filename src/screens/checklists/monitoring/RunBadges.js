import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import RunStatusBadge from '../../../components/RunStatusBadge';
import FlagBadge from './FlagBadge';
import ScoreBadge from './scores/ScoreBadge';

export default function RunBadges({ run }) {
  const { t } = useTranslation();
  const resolvedAlertCount = run.alertCount - run.openAlertCount;
  return (
    <Row isWrapped gap={6}>
      <RunStatusBadge status={run.status} />
      {run.finishedLate && <Badge color="pending" icon="clock-alert-outline" label={t('evidence.finishedLate')} />}
      <ScoreBadge scorePercent={run.scorePercent} />
      {run.openAlertCount > 0 && (
        <Badge color="late" icon="alert" label={t('alerts.openCount', { count: run.openAlertCount })} />
      )}
      {resolvedAlertCount > 0 && (
        <Badge icon="check-decagram-outline" label={t('alerts.resolvedCount', { count: resolvedAlertCount })} />
      )}
      {run.flags.map((flag) => (
        <FlagBadge key={flag} flag={flag} />
      ))}
      {run.conflictingCount > 0 && (
        <Badge icon="call-split" label={t('evidence.conflictingCount', { count: run.conflictingCount })} />
      )}
    </Row>
  );
}
