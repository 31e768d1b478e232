import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import ProgressBar from '../../../../components/ProgressBar';
import Row from '../../../../components/Row';

/** `outcomes` is a store or a person of the comparison response. */
export default function OutcomeCard({ title, outcomes, onPress, children }) {
  const { t } = useTranslation();
  const { runCount, onTimePercent, onTimeCount, unverifiedCount, earlyCount, lateCount, missedCount, alertCount } =
    outcomes;
  const counts = { onTimeCount, ...(earlyCount > 0 && { earlyCount }), lateCount, missedCount };
  const countTexts = Object.entries(counts).map(([name, count]) =>
    t(`comparison.${name}`, { count }).replaceAll(' ', '\u00a0'),
  );
  const percentText = t('comparison.onTimePercent', { percent: onTimePercent });

  return (
    <Card onPress={onPress}>
      <Row isSpread isWrapped>
        <AppText variant="heading">{title}</AppText>
        {runCount > 0 && <AppText variant="heading">{percentText}</AppText>}
      </Row>
      {runCount > 0 && (
        <ProgressBar segments={[{ color: 'done', value: onTimeCount }]} total={runCount} label={percentText} />
      )}
      <AppText variant="caption">{runCount > 0 ? countTexts.join(' · ') : t('comparison.noRuns')}</AppText>
      {unverifiedCount > 0 && (
        <AppText variant="caption">{t('comparison.unverifiedCount', { count: unverifiedCount })}</AppText>
      )}
      {alertCount > 0 && (
        <Badge color="pending" icon="alert" label={t('comparison.alertCount', { count: alertCount })} />
      )}
      {children}
    </Card>
  );
}
