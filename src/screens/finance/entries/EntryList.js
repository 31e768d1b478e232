import { sortEntries } from '@prumo/domain/finance';
import { getLocalDate } from '@prumo/domain/time';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { getEntriesSource } from '../../../state/finance/sources';
import { saveEntry } from '../../../state/finance/thunks';
import EntryCard from './EntryCard';
import PaymentSheet from './PaymentSheet';

/** The active store's payables or receivables. */
export default function EntryList({ kind }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const today = getLocalDate(useNow(), store.timezone);
  const [filterName, setFilterName] = useState('unpaid');
  const [entryToPay, setEntryToPay] = useState(null);
  const isPaid = filterName === 'paid';
  const list = useList(getEntriesSource(store.id, { kind, isPaid }));
  const entries = useMemo(() => sortEntries(list.records, { isPaid }), [list.records, isPaid]);

  async function markAsPaid(paidAt) {
    await dispatch(saveEntry(store, entryToPay, { paidAt }));
    setEntryToPay(null);
    showToast(t(`finance.${kind}.markedPaid`));
  }

  async function undoPayment(entry) {
    const question = {
      title: t(`finance.${kind}.undoTitle`),
      message: t('finance.undoMessage', { description: entry.description }),
      confirmLabel: t(`finance.${kind}.undo`),
    };
    if (await requestConfirmation(question)) await dispatch(saveEntry(store, entry, { paidAt: null }));
  }

  return (
    <>
      <CardList
        list={list}
        items={entries}
        header={
          <ChipRow
            options={['unpaid', 'paid'].map((value) => ({ value, label: t(`finance.${kind}.filters.${value}`) }))}
            value={filterName}
            onChange={setFilterName}
          />
        }
        renderItem={(entry) => (
          <EntryCard entry={entry} today={today} onMarkAsPaid={setEntryToPay} onUndoPayment={undoPayment} />
        )}
        emptyState={
          <EmptyState
            icon={kind === 'payable' ? 'cash-minus' : 'cash-plus'}
            title={t(`finance.${kind}.emptyTitle.${filterName}`)}
            message={t(`finance.${kind}.emptyMessage.${filterName}`)}
          />
        }
      />
      {entryToPay && (
        <PaymentSheet entry={entryToPay} today={today} onConfirm={markAsPaid} onClose={() => setEntryToPay(null)} />
      )}
    </>
  );
}
