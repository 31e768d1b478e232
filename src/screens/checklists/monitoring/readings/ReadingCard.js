import { useNavigation } from '@react-navigation/native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';
import OutOfRangeBadge from '../../../../forms/OutOfRangeBadge';
import useFormatters from '../../../../hooks/useFormatters';

export default function ReadingCard({ reading, timezone }) {
  const navigation = useNavigation();
  const { formatAnswerValue, formatDateTime, formatPersonName } = useFormatters();
  const { task, outOfRange } = reading;

  return (
    <Card
      stripe={outOfRange ? 'late' : 'done'}
      onPress={() => navigation.navigate('RunDetail', { runId: reading.runId })}
    >
      <Row>
        <Fill>
          <AppText>{formatDateTime(reading.answeredAt, timezone)}</AppText>
          <AppText variant="caption" numberOfLines={1}>
            {formatPersonName(reading.byUserName)}
          </AppText>
        </Fill>
        <AppText variant="heading" color={outOfRange ? 'danger' : 'text'}>
          {formatAnswerValue(task, reading)}
        </AppText>
      </Row>
      {outOfRange && <OutOfRangeBadge task={task} />}
    </Card>
  );
}
