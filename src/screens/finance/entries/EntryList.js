import { isManagerRole } from '@prumo/domain/access';
import { MAX_NAME_LENGTH } from '@prumo/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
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

  const header = (
    <>
      <ChipRow
        options={['unpaid', 'paid'].map((value) => ({ value, label: t(`finance.${kind}.filters.${value}`) }))}
        value={filterName}
        onChange={setFilterName}
      >
        {scopeChip}
      </ChipRow>
      {(isSearching || list.records.length > 0) && (
        <Row style={styles.totalsRow}>
          <Fill>{totals && <EntryTotals {...totals} />}</Fill>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'finance.search.close' : 'finance.search.open')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        </Row>
      )}
      {isSearching && (
        <SearchField
          autoFocus
          maxLength={MAX_NAME_LENGTH}
          placeholder={t('finance.search.placeholder')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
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
  totalsRow: { marginVertical: -8 },
});
