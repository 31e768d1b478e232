import { getReadingUnit, listReadingUnits } from '@prumo/domain/monitoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../../components/CardList';
import ChipRow from '../../../../components/ChipRow';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import SyncBanners from '../../../../components/SyncBanners';
import useList from '../../../../hooks/useList';
import { getReadingsSource } from '../../../../state/monitoring/sources';
import PeriodChoice from '../PeriodChoice';
import usePeriodChoice from '../usePeriodChoice';
import ReadingCard from './ReadingCard';
import ReadingsSummary from './ReadingsSummary';

const DAY_COUNTS = [7, 30, 90, 180];
const INITIAL_DAY_COUNT = 30;

/**
 * One store's readings, one unit at a time. Route parameters: `storeId`, `storeName`, `timezone` and `title`;
 * `equipmentId`, or `templateId` and `taskDefId`; the `unit` to show first, and optionally a `date` to include.
 */
export default function ReadingsScreen({ route }) {
  const { title, storeName, timezone } = route.params;
  const { t } = useTranslation();
  const periodChoice = usePeriodChoice(route.params, INITIAL_DAY_COUNT);
  const [chosenUnit, setChosenUnit] = useState(route.params.unit);
  const list = useList(getReadingsSource(route.params, periodChoice.period));
  const units = listReadingUnits(list.records);
  const unit = units.includes(chosenUnit) ? chosenUnit : units.at(-1);
  const readings = list.records.filter((reading) => getReadingUnit(reading) === unit);

  const header = (
    <>
      <PeriodChoice dayCounts={DAY_COUNTS} {...periodChoice} />
      {units.length > 1 && (
        <ChipRow
          options={units.map((value) => ({
            value,
            label: value ? t('readings.unit', { unit: value }) : t('readings.noUnit'),
          }))}
          value={unit}
          onChange={setChosenUnit}
        />
      )}
      <ReadingsSummary key={`${periodChoice.dayCount}/${unit}`} readings={readings} timezone={timezone} />
    </>
  );

  return (
    <Screen title={title} subtitle={storeName}>
      <SyncBanners />
      <CardList
        list={list}
        items={[...readings].reverse()}
        header={header}
        renderItem={(reading) => <ReadingCard reading={reading} />}
        emptyState={<EmptyState icon="chart-line" title={t('readings.empty')} message={t('readings.emptyMessage')} />}
      />
    </Screen>
  );
}
