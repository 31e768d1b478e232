import { summarizeExtraAnswers } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import UnsentBadge from '../../../../components/UnsentBadge';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import AttributeList from '../../AttributeList';
import RunBadges from '../RunBadges';
import RunAnnotations from '../RunAnnotations';

export default function RunAttributes({ run }) {
  const { t } = useTranslation();
  const { formatPersonName, formatReceipt, formatRunAssignee, formatRunInstant, formatRunWindow } =
    useEvidenceFormatters();
  const attributes = {
    person: t('evidence.assignedTo', { name: formatRunAssignee(run) }),
    time: formatRunWindow(run),
    finish: run.finishedAt && t('evidence.finishedBy', { name: formatPersonName(run.finishedByUserName) }),
    finishTime: run.finishedAt && formatRunInstant(run.finishedAt, run),
    receipt: run.finishReceivedAt && !run.isFinishUnverified && formatReceipt(run.finishReceivedAt, run),
  };

  return (
    <Card>
      <RunBadges run={run} />
      <AttributeList isMultiline attributes={attributes} />
      <RunAnnotations run={run} />
      {summarizeExtraAnswers(run).map(({ byUserName, answerCount, lastAnsweredAt }) => (
        <AppText key={byUserName + lastAnsweredAt} variant="caption">
          {t('evidence.extraAnswers', {
            name: formatPersonName(byUserName),
            count: answerCount,
            time: formatRunInstant(lastAnsweredAt, run),
          })}
        </AppText>
      ))}
      <UnsentBadge groupId={run.id} />
    </Card>
  );
}
