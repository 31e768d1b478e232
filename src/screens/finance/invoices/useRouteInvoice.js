import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { getInvoicesSource } from '../../../state/invoices/sources';
import { selectRecords } from '../../../state/legacy';

/** Returns the current state of the route's `invoice`, or the parameter itself once a refresh has dropped its page. */
export default function useRouteInvoice() {
  const { invoice } = useRoute().params;
  const invoices = useSelector((state) => selectRecords(state, getInvoicesSource(invoice.storeId)));
  return invoices.find(({ id }) => id === invoice.id) ?? invoice;
}
