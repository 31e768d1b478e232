import { getLocalDate } from '@prumo/domain/time';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES, useTheme } from '../../../theme';

const PLOT_HEIGHT = 180;
const PLOT_PADDING = 8;
const AXIS_LABEL_WIDTH = 40;
// With more points than this, only alerts get a dot.
const MAX_DOT_COUNT = 60;

/**
 * Plots `points`, each `{instant, value, isAlert?}` and oldest first, against time. `ticks` are the evenly spaced values
 * of the axis, and up to two `limits` are drawn as dashed lines. `label` is read by screen readers.
 */
export default function TrendChart({ points, ticks, limits = [], timezone, label, caption }) {
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const insets = useSafeAreaInsets();
  const plotWidth = useWindowDimensions().width - insets.left - insets.right - 4 * SIZES.gutter - AXIS_LABEL_WIDTH;

  // The library's axis starts at zero, so every value is plotted as its height above the lowest tick.
  const toHeight = (value) => value - ticks[0];

  const timesMs = points.map((point) => Date.parse(point.instant));
  const pixelsPerMs = (plotWidth - 2 * PLOT_PADDING) / (timesMs.at(-1) - timesMs[0] || 1);
  const dataPoints = points.map(({ value, isAlert }, index) => ({
    value: toHeight(value),
    spacing: ((timesMs[index + 1] ?? timesMs[index]) - timesMs[index]) * pixelsPerMs,
    dataPointColor: isAlert ? colors.late : colors.primary,
    dataPointRadius: isAlert ? 5 : 3,
    hideDataPoint: !isAlert && points.length > MAX_DOT_COUNT,
  }));
  const limitLine = {
    type: 'dashed',
    color: colors.danger,
    thickness: 1.5,
    dashWidth: 6,
    dashGap: 4,
    width: plotWidth,
  };
  const formatPointDate = (point) => formatDate(getLocalDate(point.instant, timezone));

  return (
    <Card>
      <View accessible role="img" aria-label={label}>
        <LineChart
          data={dataPoints}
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
          showReferenceLine1={limits.length > 0}
          referenceLine1Position={toHeight(limits[0] ?? 0)}
          referenceLine1Config={limitLine}
          showReferenceLine2={limits.length > 1}
          referenceLine2Position={toHeight(limits[1] ?? 0)}
          referenceLine2Config={limitLine}
        />
        <Row isSpread style={styles.dates}>
          <AppText variant="caption">{formatPointDate(points[0])}</AppText>
          {points.length > 1 && <AppText variant="caption">{formatPointDate(points.at(-1))}</AppText>}
        </Row>
      </View>
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  axisText: { fontSize: 12 },
  dates: { paddingLeft: AXIS_LABEL_WIDTH },
});
