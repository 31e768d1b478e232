import AppText from '../../../components/AppText';
import useEvidenceFormatters from '../../../hooks/useEvidenceFormatters';

export default function RunRemarks({ run }) {
  const { listRunRemarks } = useEvidenceFormatters();
  return listRunRemarks(run).map((remark) => (
    <AppText key={remark} variant="caption">
      {remark}
    </AppText>
  ));
}
