import useActiveStore from '../../../hooks/useActiveStore';
import LabelPreview from './LabelPreview';
import useLabelLayout from './useLabelLayout';

/** Shows the label that `draft`, which has its shelf life, gives if it is printed at `now`. */
export default function DraftPreview({ draft, now }) {
  const { layOutDraft } = useLabelLayout(useActiveStore());
  return <LabelPreview layout={layOutDraft(draft, now)} />;
}
