import { getActionStatus, isActionOverdue } from '@prumo/domain/correctiveActions';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';

const STATUS_STYLES = {
  unassigned: { color: 'late', icon: 'account-question-outline' },
  assigned: { color: 'pending', icon: 'wrench-outline' },
  reported_done: { color: 'done', icon: 'check' },
  closed: { color: 'missed', icon: 'check-all' },
};

export function getActionColor(action, now) {
  return isActionOverdue(action, now) ? 'late' : STATUS_STYLES[getActionStatus(action)].color;
}

export default function ActionBadges({ action, now }) {
  const { t } = useTranslation();
  const status = getActionStatus(action);
  return (
    <Row isWrapped>
      {isActionOverdue(action, now) && <Badge color="late" icon="clock-alert-outline" label={t('actions.overdue')} />}
      <Badge {...STATUS_STYLES[status]} label={t(`actions.statuses.${status}`)} />
      <UnsentBadge groupId={action.id} />
    </Row>
  );
}
