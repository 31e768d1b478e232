import { computeAxisTicks } from '@prumo/domain/charts';
import { getLocalDate } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Row from '../../../../components/Row';
import useFormatters from '../../../../hooks/useFormatters';
import { SIZES, useTheme } from '../../../../theme';

const PLOT_HEIGHT = 180;
const PLOT_PADDING = 8;
const AXIS_LABEL_WIDTH = 40;
// With more readings than this, only those out of range get a dot.
const MAX_DOT_COUNT = 60;

/** Plots `readings`, oldest first, against time, with the limits of the latest one as dashed lines. */
export default function ReadingsChart({ readings, timezone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber, formatRange } = useFormatters();
  const insets = useSafeAreaInsets();
  const plotWidth = useWindowDimensions().width - insets.left - insets.right - 4 * SIZES.gutter - AXIS_LABEL_WIDTH;

  const { task } = readings.at(-1);
  const limits = [task.min, task.max].filter((limit) => limit !== null);
  const ticks = computeAxisTicks([...limits, ...readings.map((reading) => reading.value)]);
  // The library's axis starts at zero, so every value is plotted as its height above the lowest tick.
  const toHeight = (value) => value - ticks[0];

  const timesMs = readings.map((reading) => Date.parse(reading.answeredAt));
  const pixelsPerMs = (plotWidth - 2 * PLOT_PADDING) / (timesMs.at(-1) - timesMs[0] || 1);
  const points = readings.map(({ value, outOfRange }, index) => ({
    value: toHeight(value),
    spacing: ((timesMs[index + 1] ?? timesMs[index]) - timesMs[index]) * pixelsPerMs,
    dataPointColor: outOfRange ? colors.late : colors.primary,
    dataPointRadius: outOfRange ? 5 : 3,
    hideDataPoint: !outOfRange && readings.length > MAX_DOT_COUNT,
  }));
  const limitLine = {
    type: 'dashed',
    color: colors.danger,
    thickness: 1.5,
    dashWidth: 6,
    dashGap: 4,
    width: plotWidth,
  };
  const formatReadingDate = (reading) => formatDate(getLocalDate(reading.answeredAt, timezone));

  return (
    <Card>
      <View accessible role="img" aria-label={t('readings.chart', { count: readings.length })}>
        <LineChart
          data={points}
          width={plotWidth}
          height={PLOT_HEIGHT}
          initialSpacing={PLOT_PADDING}
          endSpacing={PLOT_PADDING}
          disableScroll
          animationDuration={0}
          color={colors.primary}
          maxValue={toHeight(ticks.at(-1))}
          noOfSections={ticks.length - 1}
          yAxisLabelTexts={ticks.map(formatNumber)}
          yAxisLabelWidth={AXIS_LABEL_WIDTH}
          yAxisTextStyle={[styles.axisText, { color: colors.secondaryText }]}
          yAxisThickness={0}
          xAxisColor={colors.border}
          xAxisLength={plotWidth}
          xAxisLabelsHeight={0}
          rulesType="solid"
          rulesColor={colors.border}
          rulesLength={plotWidth}
          showReferenceLine1={task.min !== null}
          referenceLine1Position={toHeight(task.min)}
          referenceLine1Config={limitLine}
          showReferenceLine2={task.max !== null}
          referenceLine2Position={toHeight(task.max)}
          referenceLine2Config={limitLine}
        />
        <Row isSpread style={styles.dates}>
          <AppText variant="caption">{formatReadingDate(readings[0])}</AppText>
          {readings.length > 1 && <AppText variant="caption">{formatReadingDate(readings.at(-1))}</AppText>}
        </Row>
      </View>
      {limits.length > 0 && <AppText variant="caption">{t('readings.limits', { range: formatRange(task) })}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  axisText: { fontSize: 12 },
  dates: { paddingLeft: AXIS_LABEL_WIDTH },
});
