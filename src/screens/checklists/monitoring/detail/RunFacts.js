import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import RunBadges from '../RunBadges';

export default function RunFacts({ run }) {
  const { t } = useTranslation();
  const { formatPersonName, formatReceipt, formatRunAssignee, formatRunInstant, formatRunWindow } =
    useEvidenceFormatters();

  return (
    <Card>
      <RunBadges run={run} />
      <View>
        <AppText variant="caption">
          {`${t('evidence.assignedTo', { name: formatRunAssignee(run) })} · ${formatRunWindow(run)}`}
        </AppText>
        {run.finishedAt && (
          <AppText variant="caption">
            {t('evidence.finishedBy', {
              name: formatPersonName(run.finishedByUserName),
              time: formatRunInstant(run.finishedAt, run),
            })}
          </AppText>
        )}
        {run.finishedAt && <AppText variant="caption">{formatReceipt(run.finishReceivedAt, run)}</AppText>}
      </View>
    </Card>
  );
}
