import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { getEarliestSyncedInstant, getInvoiceSource } from '../../../state/invoices/sources';
import { selectRecord } from '../../../state/records/selectors';

/** Returns the current state of the route's `invoice`, or the parameter itself when the device has no other. */
export default function useRouteInvoice() {
  const { invoice } = useRoute().params;
  const isSynced = invoice.issuedAt >= getEarliestSyncedInstant(useNow());
  const { document } = useList(isSynced ? null : getInvoiceSource(invoice.id));
  return useSelector((state) => selectRecord(state, 'invoice', invoice.id)) ?? document ?? invoice;
}
