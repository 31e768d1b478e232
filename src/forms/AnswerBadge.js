import { isAlertValue, isOutOfRange } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import Badge from '../components/Badge';
import useFormatters from '../hooks/useFormatters';

export function getAnswerStyle(task, answer) {
  if (!answer) return { color: 'pending', icon: 'clock-outline' };
  if (answer.isSkipped) return { color: 'missed', icon: 'minus-circle-outline' };
  return isAlertValue(task, answer.value) ? { color: 'late', icon: 'alert' } : { color: 'done', icon: 'check' };
}

/** The value of `answer`, which is undefined while `task` is unanswered. */
export default function AnswerBadge({ task, answer }) {
  const { t } = useTranslation();
  const { formatAnswerValue } = useFormatters();
  const valueText = answer ? formatAnswerValue(task, answer) : t('evidence.kinds.unanswered');
  const label = isOutOfRange(task, answer?.value) ? `${valueText} · ${t('evidence.outOfRange')}` : valueText;
  return <Badge {...getAnswerStyle(task, answer)} label={label} />;
}
