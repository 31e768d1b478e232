import { computeScoreStatistics } from '@prumo/domain/checklists';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import MetricTiles from '../MetricTiles';
import TrendChart from '../TrendChart';

// A fixed axis keeps the charts of two stores comparable.
const PERCENT_TICKS = [0, 25, 50, 75, 100];

/** The statistics and chart of one or more `scores`, oldest first. */
function ScoresSummary({ scores, timezone }) {
  const { t } = useTranslation();
  const { latestPercent, meanPercent, minPercent } = computeScoreStatistics(scores);
  return (
    <>
      <MetricTiles
        metrics={[
          { label: t('scores.latest'), value: `${latestPercent}%` },
          { label: t('scores.mean'), value: `${meanPercent}%` },
          { label: t('scores.lowest'), value: `${minPercent}%` },
        ]}
      />
      <TrendChart
        points={scores.map(({ finishedAt, scorePercent }) => ({ instant: finishedAt, value: scorePercent }))}
        ticks={PERCENT_TICKS}
        timezone={timezone}
        label={t('scores.chart', { count: scores.length })}
      />
    </>
  );
}

export default memo(ScoresSummary);
