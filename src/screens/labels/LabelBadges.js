import { countOutcomes, listUnprintedCopyNumbers } from '@prumo/domain/labels';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import UnsentBadge from '../../components/UnsentBadge';

export const STATUS_STYLES = {
  valid: { color: 'done', icon: 'check' },
  expiring: { color: 'pending', icon: 'clock-outline' },
  expired: { color: 'late', icon: 'alert' },
  used: { color: 'missed', icon: 'silverware-fork-knife' },
  relabelled: { color: 'missed', icon: 'label-multiple-outline' },
  discarded: { color: 'missed', icon: 'trash-can-outline' },
  cleared: { color: 'missed', icon: 'archive-outline' },
};

export default function LabelBadges({ label, status }) {
  const { t } = useTranslation();
  const outcomeCounts = countOutcomes(label);

  function renderOutcome([outcome, count]) {
    const text =
      count === label.copyCount ? t(`labels.status.${outcome}`) : t(`labels.outcomeCount.${outcome}`, { count });
    return count > 0 && <Badge key={outcome} label={text} {...STATUS_STYLES[outcome]} />;
  }

  return (
    <Row isWrapped>
      {!(status in outcomeCounts) && <Badge label={t(`labels.status.${status}`)} {...STATUS_STYLES[status]} />}
      {Object.entries(outcomeCounts).map(renderOutcome)}
      {listUnprintedCopyNumbers(label).length > 0 && (
        <Badge color="pending" icon="printer-off-outline" label={t('labels.status.unprinted')} />
      )}
      <UnsentBadge groupId={label.id} />
    </Row>
  );
}
