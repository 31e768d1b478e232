import { getRecentPeriod } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../../components/CardList';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import SyncBanners from '../../../../components/SyncBanners';
import useFormatters from '../../../../hooks/useFormatters';
import useList from '../../../../hooks/useList';
import useRuntime from '../../../../hooks/useRuntime';
import { getReadingsSource } from '../../../../state/monitoring/sources';
import DayCountChips from '../DayCountChips';
import FigureTiles from '../FigureTiles';
import ReadingCard from './ReadingCard';
import ReadingsChart from './ReadingsChart';

const DAY_COUNTS = [7, 30, 90, 180];

/** One number task's readings in one store. */
export default function ReadingsScreen({ route }) {
  const { taskTitle, storeName, timezone } = route.params;
  const { t } = useTranslation();
  const { correctedClock } = useRuntime();
  const { formatNumber } = useFormatters();
  const [dayCount, setDayCount] = useState(30);
  const list = useList(
    getReadingsSource(route.params, getRecentPeriod(getLocalDate(correctedClock.now(), timezone), dayCount)),
  );
  const readings = list.records;
  const values = readings.map((reading) => reading.value);

  const header = (
    <>
      <DayCountChips dayCounts={DAY_COUNTS} value={dayCount} onChange={setDayCount} />
      {readings.length > 0 && (
        <>
          <FigureTiles
            figures={[
              { label: t('readings.lowest'), value: formatNumber(Math.min(...values)) },
              { label: t('readings.highest'), value: formatNumber(Math.max(...values)) },
              { label: t('evidence.outOfRange'), value: readings.filter((reading) => reading.outOfRange).length },
            ]}
          />
          <ReadingsChart key={dayCount} readings={readings} timezone={timezone} />
        </>
      )}
    </>
  );

  return (
    <Screen title={taskTitle} subtitle={storeName}>
      <SyncBanners />
      <CardList
        list={list}
        items={[...readings].reverse()}
        header={header}
        renderItem={(reading) => <ReadingCard reading={reading} timezone={timezone} />}
        emptyState={<EmptyState icon="chart-line" title={t('readings.empty')} message={t('readings.emptyMessage')} />}
      />
    </Screen>
  );
}
