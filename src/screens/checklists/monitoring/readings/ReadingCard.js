import { useNavigation } from '@react-navigation/native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';
import OutOfRangeBadge from '../../../../forms/OutOfRangeBadge';
import useFormatters from '../../../../hooks/useFormatters';
import KindBadge from '../KindBadge';

function getReadingColors({ isReplaced, outOfRange }) {
  if (isReplaced) return { stripe: 'missed', color: 'secondaryText' };
  return outOfRange ? { stripe: 'late', color: 'danger' } : { stripe: 'done', color: 'text' };
}

export default function ReadingCard({ reading }) {
  const navigation = useNavigation();
  const { formatAnswerValue, formatDateTime, formatPersonName } = useFormatters();
  const { task, outOfRange, isReplaced, isConflicting } = reading;
  const { stripe, color } = getReadingColors(reading);

  return (
    <Card stripe={stripe} onPress={() => navigation.navigate('RunDetail', { runId: reading.runId })}>
      <Row>
        <Fill>
          <AppText>{formatDateTime(reading.answeredAt, reading.timezone)}</AppText>
          <AppText variant="caption" numberOfLines={1}>
            {formatPersonName(reading.byUserName)}
          </AppText>
        </Fill>
        <AppText variant="heading" color={color}>
          {formatAnswerValue(task, reading)}
        </AppText>
      </Row>
      {outOfRange && !isReplaced && <OutOfRangeBadge task={task} />}
      {isReplaced && <KindBadge kind="replaced" />}
      {isConflicting && <KindBadge kind="conflicting" />}
    </Card>
  );
}
