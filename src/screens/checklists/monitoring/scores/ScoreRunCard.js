import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';
import useFormatters from '../../../../hooks/useFormatters';
import { getScoreColor } from './ScoreBadge';

function ScoreRunCard({ score, timezone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatPersonName } = useFormatters();
  const { id: runId, finishedAt, finishedByUserName, scorePercent, conformingCount, scoredCount } = score;

  return (
    <Card stripe={getScoreColor(scorePercent)} onPress={() => navigation.navigate('RunDetail', { runId })}>
      <Row>
        <Fill>
          <AppText>{formatDateTime(finishedAt, timezone)}</AppText>
          <AppText variant="caption" numberOfLines={1}>
            {`${t('scores.conformingCount', { conformingCount, scoredCount })} · ${formatPersonName(finishedByUserName)}`}
          </AppText>
        </Fill>
        <AppText variant="heading">{`${scorePercent}%`}</AppText>
      </Row>
    </Card>
  );
}

export default memo(ScoreRunCard);
