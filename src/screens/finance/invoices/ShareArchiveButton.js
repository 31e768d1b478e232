import { addMonths, getLocalDate, getMonth } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';
import { shareInvoiceArchive } from '../../../state/invoices/thunks';

// Tax law requires an NF-e to be kept for five years.
const MONTH_COUNT = 60;

/** Asks for a month, and shares the XML of that month's invoices of `store` as a zip file. */
export default function ShareArchiveButton({ store }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(getLocalDate(useNow(), store.timezone));
  const [isOpen, setIsOpen] = useState(false);
  const [shareMonth, isSharing] = useAsyncAction((month) => dispatch(shareInvoiceArchive(store, month)));

  function buildMonthOption(_value, index) {
    const month = addMonths(currentMonth, -index);
    return { value: month, label: formatMonth(month) };
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="share-variant-outline"
        label={t(isSharing ? 'invoices.downloadingArchive' : 'invoices.shareArchive')}
        disabled={isSharing}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('invoices.archiveMonth')}
          options={Array.from({ length: MONTH_COUNT }, buildMonthOption)}
          onChange={shareMonth}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
