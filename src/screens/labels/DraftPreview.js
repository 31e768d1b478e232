import { resolveDraft, SAMPLE_LABEL_ID } from '@prumo/domain/labels';
import { useSelector } from 'react-redux';
import useActiveStore from '../../hooks/useActiveStore';
import { selectUser } from '../../state/scope/selectors';
import LabelPreview from './LabelPreview';

/** Shows the label that `draft` gives if it is printed at `now`. */
export default function DraftPreview({ draft, now, ...previewProps }) {
  const store = useActiveStore();
  const user = useSelector(selectUser);
  const label = { ...resolveDraft(draft, now, store.timezone), id: SAMPLE_LABEL_ID, preparerName: user.name };
  return <LabelPreview label={label} store={store} {...previewProps} />;
}
