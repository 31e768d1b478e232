import AppText from '../components/AppText';
import useFormatters from '../hooks/useFormatters';
import EvidenceFrame from './EvidenceFrame';

export default function PhotoEvidence({ answer, children }) {
  const { formatAnswerValue } = useFormatters();
  return (
    <EvidenceFrame answer={answer}>
      {answer.isSkipped && <AppText>{formatAnswerValue(answer.task, answer)}</AppText>}
      {children}
    </EvidenceFrame>
  );
}
