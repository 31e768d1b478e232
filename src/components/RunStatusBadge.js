import { useTranslation } from 'react-i18next';
import Badge from './Badge';

export const RUN_STATUS_STYLES = {
  pending: { color: 'pending', icon: 'clock-outline' },
  in_progress: { color: 'pending', icon: 'progress-clock' },
  done: { color: 'done', icon: 'check' },
  late: { color: 'late', icon: 'clock-alert-outline' },
  missed: { color: 'missed', icon: 'close' },
  excused: { color: 'missed', icon: 'calendar-remove-outline' },
  cancelled: { color: 'missed', icon: 'cancel' },
  abandoned: { color: 'missed', icon: 'progress-close' },
};

export default function RunStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge {...RUN_STATUS_STYLES[status]} label={t(`runStatus.${status}`)} />;
}
