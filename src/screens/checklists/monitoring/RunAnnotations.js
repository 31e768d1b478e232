import AppText from '../../../components/AppText';
import useEvidenceFormatters from '../../../hooks/useEvidenceFormatters';

export default function RunAnnotations({ run }) {
  const { listRunAnnotations } = useEvidenceFormatters();
  return listRunAnnotations(run).map((annotation) => (
    <AppText key={annotation} variant="caption">
      {annotation}
    </AppText>
  ));
}
