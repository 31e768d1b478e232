import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import FactList from '../../FactList';
import RunBadges from '../RunBadges';

export default function RunFacts({ run }) {
  const { t } = useTranslation();
  const { formatPersonName, formatReceipt, formatRunAssignee, formatRunInstant, formatRunWindow } =
    useEvidenceFormatters();
  const facts = {
    person: t('evidence.assignedTo', { name: formatRunAssignee(run) }),
    time: formatRunWindow(run),
    finish: run.finishedAt && t('evidence.finishedBy', { name: formatPersonName(run.finishedByUserName) }),
    finishTime: run.finishedAt && formatRunInstant(run.finishedAt, run),
    receipt: run.finishReceivedAt && formatReceipt(run.finishReceivedAt, run),
  };

  return (
    <Card>
      <RunBadges run={run} />
      <FactList isMultiline facts={facts} />
    </Card>
  );
}
