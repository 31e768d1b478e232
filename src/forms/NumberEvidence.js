import { isOutOfRange } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import useFormatters from '../hooks/useFormatters';
import EvidenceFrame from './EvidenceFrame';

export default function NumberEvidence({ answer, children }) {
  const { t } = useTranslation();
  const { formatAnswerValue, formatRange } = useFormatters();
  const { task, value, isSkipped } = answer;
  const range = formatRange(task);

  return (
    <EvidenceFrame answer={answer}>
      <AppText variant={isSkipped ? 'body' : 'display'} color={isOutOfRange(task, value) ? 'danger' : 'text'}>
        {formatAnswerValue(task, answer)}
      </AppText>
      {range ? <AppText variant="caption">{t('evidence.allowed', { range })}</AppText> : null}
      {children}
    </EvidenceFrame>
  );
}
