import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import ProgressBar from '../../../../components/ProgressBar';
import Row from '../../../../components/Row';

/** `outcomes` is a store or a person of the comparison response. */
export default function OutcomeCard({ title, outcomes, onPress }) {
  const { t } = useTranslation();
  const { runCount, onTimePercent, onTimeCount, lateCount, missedCount, alertCount } = outcomes;
  const segments = [
    { color: 'done', value: onTimeCount, labelKey: 'comparison.onTimeCount' },
    { color: 'late', value: lateCount, labelKey: 'comparison.lateCount' },
    { color: 'missed', value: missedCount, labelKey: 'comparison.missedCount' },
  ];
  const percentText = t('comparison.onTimePercent', { percent: onTimePercent });

  return (
    <Card onPress={onPress}>
      <Row isSpread isWrapped>
        <AppText variant="heading">{title}</AppText>
        {runCount > 0 && <AppText variant="heading">{percentText}</AppText>}
      </Row>
      {runCount > 0 && <ProgressBar segments={segments} total={runCount} label={percentText} />}
      <AppText variant="caption">
        {runCount > 0
          ? segments.map(({ labelKey, value }) => t(labelKey, { count: value }).replaceAll(' ', '\u00a0')).join(' · ')
          : t('comparison.noRuns')}
      </AppText>
      {alertCount > 0 && (
        <Badge color="pending" icon="alert" label={t('comparison.alertCount', { count: alertCount })} />
      )}
    </Card>
  );
}
