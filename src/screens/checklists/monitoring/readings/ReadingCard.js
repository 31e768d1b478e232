import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';
import useFormatters from '../../../../hooks/useFormatters';

export default function ReadingCard({ reading, timezone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAnswerValue, formatDateTime, formatPersonName, formatRange } = useFormatters();
  const { task, outOfRange } = reading;

  return (
    <Card
      stripe={outOfRange ? 'late' : 'done'}
      onPress={() => navigation.navigate('RunDetail', { runId: reading.runId })}
    >
      <Row>
        <Fill>
          <AppText>{formatDateTime(reading.answeredAt, timezone)}</AppText>
          <AppText variant="caption">{formatPersonName(reading.byUserName)}</AppText>
        </Fill>
        <AppText variant="heading" color={outOfRange ? 'danger' : 'text'}>
          {formatAnswerValue(task, reading)}
        </AppText>
      </Row>
      {outOfRange && <Badge color="late" icon="alert" label={`${t('evidence.outOfRange')} (${formatRange(task)})`} />}
    </Card>
  );
}
