import { useSelector } from 'react-redux';
import useList from '../../../hooks/useList';
import { selectLabel } from '../../../state/labels/selectors';
import { getLabelSource } from '../../../state/labels/sources';
import { selectStore } from '../../../state/scope/selectors';

/** Finds a label of any store in scope, on the device or else on the server. `label` and `store` are null until then. */
export default function useLabel(labelId) {
  const syncedLabel = useSelector((state) => selectLabel(state, labelId));
  const { document: fetchedLabel, error, refresh } = useList(labelId && !syncedLabel ? getLabelSource(labelId) : null);
  const label = syncedLabel ?? fetchedLabel;
  const store = useSelector((state) => selectStore(state, label?.storeId));
  const isMissing = label ? !store : error?.code === 'not_found';
  return { label: store && label, store, isMissing, error, refresh };
}
