import { computeChartScale } from '@prumo/domain/charts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme';

const PLOT_HEIGHT = 160;
const AXIS_LABEL_WIDTH = 56;
const SPACING_RATIO = 0.3;
const AXIS_UNITS = [
  { name: 'millions', cents: 100_000_000 },
  { name: 'thousands', cents: 100_000 },
];

/** A bar chart of `bars`, each `{label, amountCents, color}`. Negative amounts extend below the axis. */
export default function AmountChart({ bars }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatNumber } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / (bars.length - SPACING_RATIO);
  const spacing = columnWidth * SPACING_RATIO;
  const scale = computeChartScale(bars.map((bar) => bar.amountCents));
  const stepHeight = PLOT_HEIGHT / (scale.positiveSectionCount + scale.negativeSectionCount);

  function formatAxisLabel(centsText) {
    const amountCents = Number(centsText);
    const unit = AXIS_UNITS.find(({ cents }) => Math.abs(amountCents) >= cents);
    if (!unit) return formatNumber(amountCents / 100);
    return t(`finance.axis.${unit.name}`, { amount: formatNumber(amountCents / unit.cents) });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={bars.map((bar) => `${bar.label}: ${formatMoney(bar.amountCents)}`).join('; ')}
      onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - AXIS_LABEL_WIDTH)}
    >
      <View style={styles.plot}>
        {plotWidth > 0 && (
          <BarChart
            data={bars.map((bar) => ({ value: bar.amountCents, frontColor: colors[bar.color] }))}
            width={plotWidth}
            barWidth={columnWidth - spacing}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            maxValue={scale.stepCents * scale.positiveSectionCount}
            mostNegativeValue={-scale.stepCents * scale.negativeSectionCount}
            stepValue={scale.stepCents}
            negativeStepValue={scale.stepCents}
            stepHeight={stepHeight}
            negativeStepHeight={stepHeight}
            noOfSections={scale.positiveSectionCount}
            noOfSectionsBelowXAxis={scale.negativeSectionCount}
            formatYLabel={formatAxisLabel}
            yAxisLabelWidth={AXIS_LABEL_WIDTH}
            yAxisTextStyle={[styles.label, { color: colors.secondaryText }]}
            yAxisThickness={0}
            xAxisColor={colors.secondaryText}
            rulesColor={colors.border}
            rulesType="solid"
            disablePress
            disableScroll
          />
        )}
      </View>
      {/* BarChart draws its own labels at the zero line, where negative bars cover them. */}
      <Row gap={0} style={{ marginLeft: AXIS_LABEL_WIDTH - spacing / 2, marginRight: -spacing / 2 }}>
        {bars.map((bar) => (
          <Fill key={bar.label}>
            <AppText variant="caption" isCentered maxFontSizeMultiplier={1.2} style={styles.label}>
              {bar.label}
            </AppText>
          </Fill>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 16, marginTop: 4 },
  label: { fontSize: 12 },
});
