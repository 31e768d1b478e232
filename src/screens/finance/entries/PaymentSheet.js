import { isPaymentInFuture } from '@prumo/domain/finance';
import { getLocalDate } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DateTimeField from '../../../components/fields/DateTimeField';
import Sheet from '../../../components/Sheet';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';
import { updateEntry } from '../../../state/finance/thunks';
import EntryNoticeBanner from './EntryNoticeBanner';

/** Asks for the date on which `entry` was paid or received, and saves it. */
export default function PaymentSheet({ entry, store, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  const today = getLocalDate(useNow(), store.timezone);
  const [paidAt, setPaidAt] = useState(today);
  const isInFuture = isPaymentInFuture({ paidAt }, today);

  async function markAsPaid() {
    await dispatch(updateEntry(entry, { paidAt }, { dismissesNotice: true }));
    onClose();
    showToast(t(`finance.${entry.kind}.markedPaid`));
  }

  return (
    <Sheet
      title={t(`finance.${entry.kind}.markPaidTitle`)}
      onClose={onClose}
      footer={<Button label={t('common.confirm')} disabled={isInFuture} onPress={markAsPaid} />}
    >
      <EntryNoticeBanner entry={entry} />
      <View>
        <AppText>{entry.description}</AppText>
        <AppText variant="title">{formatMoney(entry.amountCents)}</AppText>
      </View>
      <DateTimeField
        label={t(`finance.${entry.kind}.paidDate`)}
        value={paidAt}
        error={isInFuture ? t('validation.payment_date_in_future') : undefined}
        onChange={setPaidAt}
      />
    </Sheet>
  );
}
