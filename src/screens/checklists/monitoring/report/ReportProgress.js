import { computePercent } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import ProgressBar from '../../../../components/ProgressBar';
import { SIZES } from '../../../../theme';

/** Shows the `progress` of `useReportSharing` below a screen's scrolling content. */
export default function ReportProgress({ progress }) {
  const { t } = useTranslation();
  if (!progress) return null;

  const { stage, doneCount, totalCount } = progress;
  const label = t(`inspection.stages.${stage}`, { percent: computePercent(doneCount, totalCount) });
  return (
    <Card style={styles.card}>
      <AppText>{label}</AppText>
      <ProgressBar segments={[{ color: 'done', value: doneCount }]} total={totalCount} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SIZES.gutter, marginVertical: SIZES.gap },
});
