import { isManagerRole } from '@prumo/domain/access';
import { MAX_NAME_LENGTH } from '@prumo/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import IconButton from '../../../components/IconButton';
import useNow from '../../../hooks/useNow';
import EntryCard from './EntryCard';
import EntryTotals from './EntryTotals';
import PaymentSheet from './PaymentSheet';
import useEntryList from './useEntryList';

/** The payables or receivables of `store` or, with `listsAllStores`, of the user's stores in its company. */
export default function EntryList({ kind, store, listsAllStores, scopeChip }) {
  const { t } = useTranslation();
  const now = useNow();
  const [filterName, setFilterName] = useState('unpaid');
  const [searchText, setSearchText] = useState(null);
  const [payment, setPayment] = useState(null);
  const isSearching = searchText !== null;
  const search = searchText?.trim() ?? '';
  const { list, totals } = useEntryList({
    storeId: listsAllStores ? null : store.id,
    companyId: store.companyId,
    kind,
    isPaid: filterName === 'paid',
    search,
  });

  const searchButton = (
    <IconButton
      icon="magnify"
      label={t('finance.search.open')}
      onPress={() => setSearchText('')}
      style={styles.searchButton}
    />
  );

  // The search field comes first, so that it stays above the keyboard on a small device.
  const header = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          maxLength={MAX_NAME_LENGTH}
          placeholder={t('finance.search.placeholder')}
          suffix={<IconButton icon="close" label={t('finance.search.close')} onPress={() => setSearchText(null)} />}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <ChipRow
        options={['unpaid', 'paid'].map((value) => ({ value, label: t(`finance.${kind}.filters.${value}`) }))}
        value={filterName}
        onChange={setFilterName}
      >
        {scopeChip}
      </ChipRow>
      {list.records.length > 0 && <EntryTotals totals={totals} action={!isSearching && searchButton} />}
    </>
  );

  const emptyState = search ? (
    <EmptyState icon="magnify" title={t('finance.search.emptyTitle')} message={t('finance.search.emptyMessage')} />
  ) : (
    <EmptyState
      icon={kind === 'payable' ? 'cash-minus' : 'cash-plus'}
      title={t(`finance.${kind}.emptyTitle.${filterName}`)}
      message={t(`finance.${kind}.emptyMessage.${filterName}`)}
    />
  );

  return (
    <>
      <CardList
        list={list}
        header={header}
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            now={now}
            showsStore={listsAllStores}
            isEditable={isManagerRole(store.role)}
            onMarkAsPaid={setPayment}
          />
        )}
        emptyState={emptyState}
      />
      {payment && <PaymentSheet {...payment} onClose={() => setPayment(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginVertical: -10 },
});
