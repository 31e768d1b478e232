import {
  buildLabelLayout,
  getLanguageDefaults,
  getPrintOptions,
  resolveDraft,
  SAMPLE_LABEL_ID,
} from '@prumo/domain/labels';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../state/scope/selectors';
import usePrinter from './usePrinter';

const DEFAULT_PRINTER = getLanguageDefaults('zpl');

/** Returns functions that lay out a label or a draft of `store` as the printer in use would print it. */
export default function useLabelLayout(store) {
  const printer = usePrinter().printer ?? DEFAULT_PRINTER;
  const preparerName = useSelector(selectUser).name;

  const layOutLabel = (label, copyNumber) => ({
    ...buildLabelLayout({ ...label, storeName: store.name }, printer, { ...getPrintOptions(store), copyNumber }),
    isRoll: !printer.heightMm,
  });
  const layOutDraft = (draft, now) =>
    layOutLabel({ ...resolveDraft(draft, now, store.timezone), id: SAMPLE_LABEL_ID, preparerName });
  return { layOutLabel, layOutDraft };
}
