import { computeAxisTicks } from '@prumo/domain/charts';
import { computeReadingStatistics } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../hooks/useFormatters';
import MetricTiles from '../MetricTiles';
import TrendChart from '../TrendChart';

/** The statistics and chart of `readings`, which have one unit and are oldest first. The limits are the latest one's. */
export default function ReadingsSummary({ readings, timezone }) {
  const { t } = useTranslation();
  const { formatNumber, formatRange } = useFormatters();
  const statistics = computeReadingStatistics(readings);
  if (!statistics) return null;

  const { countedReadings, minValue, maxValue, outOfRangeCount } = statistics;
  const { task } = countedReadings.at(-1);
  const limits = [task.min, task.max].filter((limit) => limit !== null);
  const replacedCount = readings.length - countedReadings.length;
  const captions = [
    limits.length > 0 && t('readings.limits', { range: formatRange(task) }),
    replacedCount > 0 && t('readings.replacedCount', { count: replacedCount }),
  ];

  return (
    <>
      <MetricTiles
        metrics={[
          { label: t('readings.lowest'), value: formatNumber(minValue) },
          { label: t('readings.highest'), value: formatNumber(maxValue) },
          { label: t('evidence.outOfRange'), value: outOfRangeCount },
        ]}
      />
      <TrendChart
        points={countedReadings.map(({ answeredAt, value, outOfRange }) => ({
          instant: answeredAt,
          value,
          isAlert: outOfRange,
        }))}
        ticks={computeAxisTicks([...limits, minValue, maxValue])}
        limits={limits}
        timezone={timezone}
        label={t('readings.chart', { count: countedReadings.length })}
        caption={captions.filter(Boolean).join('\n')}
      />
    </>
  );
}
