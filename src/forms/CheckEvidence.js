import AppText from '../components/AppText';
import Fill from '../components/Fill';
import Icon from '../components/Icon';
import Row from '../components/Row';
import useFormatters from '../hooks/useFormatters';
import EvidenceFrame from './EvidenceFrame';

const VALUE_ICONS = {
  true: { name: 'check-circle', color: 'primary' },
  false: { name: 'close-circle', color: 'danger' },
};

export default function CheckEvidence({ answer, children }) {
  const { formatAnswerValue } = useFormatters();
  return (
    <EvidenceFrame answer={answer}>
      <Row gap={6}>
        {!answer.isSkipped && <Icon {...VALUE_ICONS[answer.value]} size={20} />}
        <Fill>
          <AppText color={answer.value === false ? 'danger' : 'text'}>{formatAnswerValue(answer.task, answer)}</AppText>
        </Fill>
      </Row>
      {children}
    </EvidenceFrame>
  );
}
