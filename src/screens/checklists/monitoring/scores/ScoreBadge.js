import { useTranslation } from 'react-i18next';
import Badge from '../../../../components/Badge';

export const getScoreColor = (scorePercent) => (scorePercent === 100 ? 'done' : 'pending');

/** Renders nothing for a run without a score. */
export default function ScoreBadge({ scorePercent }) {
  const { t } = useTranslation();
  if (scorePercent == null) return null;
  return <Badge color={getScoreColor(scorePercent)} icon="gauge" label={t('scores.badge', { scorePercent })} />;
}
