import { countCopies } from '@prumo/domain/labels';
import { useDispatch } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import { recordDrafts, requirePrintableDrafts } from '../../../state/labels/labelThunks';
import PrintButton from '../printing/PrintButton';
import useDraftConfirmation from '../printing/useDraftConfirmation';
import useDrafts from './useDrafts';

/** Records the chosen labels and prints them through `printJob`, a result of `usePrintJob`. */
export default function PrintDraftsButton({ printJob }) {
  const dispatch = useDispatch();
  const store = useActiveStore();
  const { drafts } = useDrafts();
  const confirmDrafts = useDraftConfirmation();

  async function printDrafts() {
    if (!(await confirmDrafts(dispatch(requirePrintableDrafts(store))))) return;
    await printJob.sendLabels(await dispatch(recordDrafts(store)));
  }

  return <PrintButton copyCount={countCopies(drafts)} onPress={printDrafts} />;
}
