import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Row from '../../../../components/Row';
import useFormatters from '../../../../hooks/useFormatters';
import { useTheme } from '../../../../theme';

const PROBLEM_FIELDS = ['missedCount', 'openActionCount', 'overdueActionCount', 'expiredContainerCount'];
const FIELDS = ['onTimePercent', ...PROBLEM_FIELDS, 'discardCount', 'wasteCents', 'isCountDone'];

/** A table of the metrics of a comparison's `store` beside those of the previous period. An auditor has fewer. */
export default function StoreMetrics({ store }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBoolean, formatNumber } = useFormatters();
  const formattersByField = {
    onTimePercent: (percent) => (percent === null ? '—' : `${percent}%`),
    wasteCents: (cents) => formatNumber(Math.round(cents / 100)),
    isCountDone: formatBoolean,
  };

  function renderMetric(field) {
    const label = t(`comparison.metrics.${field}`);
    const formatValue = formattersByField[field] ?? formatNumber;
    const [current, previous] = [store, store.previous].map((metrics) => formatValue(metrics[field]));
    const isProblem = PROBLEM_FIELDS.includes(field) && store[field] > 0;
    return (
      <Row
        key={field}
        gap={4}
        aria-label={t('comparison.metricLabel', { label, current, previous })}
        style={[styles.row, { borderColor: colors.border }]}
      >
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" style={styles.value}>
          {previous}
        </AppText>
        <AppText variant="label" color={isProblem ? 'danger' : 'text'} style={styles.value}>
          {current}
        </AppText>
      </Row>
    );
  }

  return (
    <View>
      <Row gap={4}>
        <View style={styles.label} />
        <AppText variant="caption" style={styles.value}>
          {t('comparison.previous')}
        </AppText>
        <AppText variant="label" style={styles.value}>
          {t('comparison.current')}
        </AppText>
      </Row>
      {FIELDS.filter((field) => field in store).map(renderMetric)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3, borderTopWidth: StyleSheet.hairlineWidth },
  label: { flex: 5 },
  value: { flex: 2, textAlign: 'right' },
});
