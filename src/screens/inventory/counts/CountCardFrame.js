import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import useWeekLabel from '../useWeekLabel';
import SubmissionNote from './SubmissionNote';

const STATUS_STYLES = {
  notStarted: { color: 'pending', icon: 'clock-outline' },
  draft: { color: 'pending', icon: 'pencil-outline' },
  submitted: { color: 'done', icon: 'check' },
};

/** The card of `count` with its week and status. `children` describe its lines. */
export default function CountCardFrame({ count, store, badges, onPress, children }) {
  const { t } = useTranslation();
  const weekLabel = useWeekLabel(count.weekStart);
  const lateLineCount = count.otherLines.filter((line) => line.isLate).length;

  return (
    <Card stripe={STATUS_STYLES[count.status].color} onPress={onPress}>
      <AppText variant="heading">{weekLabel}</AppText>
      {count.status === 'submitted' && <SubmissionNote count={count} store={store} />}
      {children}
      <Row isWrapped>
        <Badge {...STATUS_STYLES[count.status]} label={t(`count.status.${count.status}`)} />
        {lateLineCount > 0 && (
          <Badge color="pending" icon="clock-alert-outline" label={t('count.lateCount', { count: lateLineCount })} />
        )}
        {badges}
      </Row>
    </Card>
  );
}
