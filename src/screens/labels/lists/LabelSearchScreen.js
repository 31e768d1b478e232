import { countCopies, countOpenCopies, matchesLabelSearch, SEARCH_DAY_COUNT } from '@prumo/domain/labels';
import { MAX_NAME_LENGTH } from '@prumo/domain/validation';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { getLabelSearchSource } from '../../../state/labels/sources';
import { selectRecords } from '../../../state/records/selectors';
import LabelCard from './LabelCard';
import mergeLabels from './mergeLabels';

const TYPING_DELAY_MS = 300;

/** Finds the labels of a recall in the company's stores in scope. Offline it searches those on the device. */
export default function LabelSearchScreen() {
  const { t } = useTranslation();
  const activeStore = useActiveStore();
  const stores = useCompanyStores();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [isOpenOnly, setIsOpenOnly] = useState(true);
  const text = useDebouncedValue(query.trim(), TYPING_DELAY_MS);
  const list = useList(text ? getLabelSearchSource(activeStore.companyId, { text, isOpenOnly }) : null);
  const syncedLabels = useSelector((state) => selectRecords(state, 'label'));
  const syncedMatches = useMemo(
    () => (text ? syncedLabels.filter((label) => matchesLabelSearch(label, text)) : []),
    [syncedLabels, text],
  );
  const labels = mergeLabels(list.records, syncedMatches)
    .filter((label) => stores.some((store) => store.id === label.storeId))
    .filter((label) => !isOpenOnly || countOpenCopies(label) > 0);
  const statusOptions = [
    { value: true, label: t('labels.recall.openOnly') },
    { value: false, label: t('labels.recall.all', { dayCount: SEARCH_DAY_COUNT }) },
  ];

  return (
    <Screen title={t('labels.recall.title')} subtitle={stores.length > 1 ? t('common.allStores') : activeStore.name}>
      <CardList
        list={{ ...list, hasData: list.hasData || Boolean(list.error) }}
        items={labels}
        header={
          <>
            <SearchField
              placeholder={t('labels.recall.search')}
              maxLength={MAX_NAME_LENGTH}
              value={query}
              onChange={setQuery}
            />
            <ChipRow options={statusOptions} value={isOpenOnly} onChange={setIsOpenOnly} />
            {list.error && <Banner message={t('labels.recall.incomplete')} />}
            {isOpenOnly && list.hasData && labels.length > 0 && (
              <AppText variant="label">
                {t(list.hasNextPage ? 'labels.recall.partialOpenCount' : 'labels.recall.openCount', {
                  count: countCopies(labels),
                })}
              </AppText>
            )}
          </>
        }
        renderItem={(label) => <LabelCard label={label} now={now} showsOrigin />}
        emptyState={
          <EmptyState
            icon="tag-search-outline"
            title={t(text ? 'labels.recall.noResults' : 'labels.recall.promptTitle')}
            message={!text && t('labels.recall.promptMessage')}
          />
        }
      />
    </Screen>
  );
}
