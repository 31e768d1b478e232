import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../../../../components/CardList';
import EmptyState from '../../../../components/EmptyState';
import SelectField from '../../../../components/fields/SelectField';
import Screen from '../../../../components/Screen';
import SyncBanners from '../../../../components/SyncBanners';
import useList from '../../../../hooks/useList';
import { getScoresSource } from '../../../../state/monitoring/sources';
import { selectStores } from '../../../../state/scope/selectors';
import buildRecordOptions from '../../../../utils/buildRecordOptions';
import PeriodChoice from '../PeriodChoice';
import usePeriodChoice from '../usePeriodChoice';
import ScoreRunCard from './ScoreRunCard';
import ScoresSummary from './ScoresSummary';

const DAY_COUNTS = [30, 90, 180, 365];
const INITIAL_DAY_COUNT = 180;

/**
 * A scored template's trend, one store at a time. Route parameters: `templateId`, `title` and `companyId`; the first
 * store's `storeId`, `storeName` and `timezone`; and optionally a `date` to include.
 */
export default function ScoresScreen({ route }) {
  const { templateId, title, companyId, storeId, storeName, timezone } = route.params;
  const { t } = useTranslation();
  const stores = useSelector(selectStores).filter((candidate) => candidate.companyId === companyId);
  const [store, setStore] = useState({ id: storeId, name: storeName, timezone });
  const periodChoice = usePeriodChoice(route.params, INITIAL_DAY_COUNT);
  const list = useList(getScoresSource(store.id, templateId, periodChoice.period));
  const scores = useMemo(() => list.records.filter((score) => score.scorePercent !== null), [list.records]);

  const header = (
    <>
      {stores.length > 1 && (
        <SelectField
          label={t('common.store')}
          options={buildRecordOptions(stores)}
          value={store.id}
          onChange={(chosenId) => setStore(stores.find(({ id }) => id === chosenId))}
        />
      )}
      <PeriodChoice dayCounts={DAY_COUNTS} {...periodChoice} />
      {scores.length > 0 && (
        <ScoresSummary key={`${store.id}/${periodChoice.dayCount}`} scores={scores} timezone={store.timezone} />
      )}
    </>
  );

  return (
    <Screen title={title} subtitle={store.name}>
      <SyncBanners />
      <CardList
        list={list}
        items={[...scores].reverse()}
        header={header}
        renderItem={(score) => <ScoreRunCard score={score} timezone={store.timezone} />}
        emptyState={<EmptyState icon="gauge" title={t('scores.empty')} message={t('scores.emptyMessage')} />}
      />
    </Screen>
  );
}
