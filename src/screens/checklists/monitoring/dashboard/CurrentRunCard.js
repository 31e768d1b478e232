import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import { RUN_STATUS_STYLES } from '../../../../components/RunStatusBadge';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import RunSummary from '../RunSummary';

/** Names the run's date when it is not `today`, as for yesterday's overnight run. */
export default function CurrentRunCard({ run, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatRunPerson, formatRunTime } = useEvidenceFormatters();

  return (
    <Card
      stripe={RUN_STATUS_STYLES[run.status].color}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id, storeId: run.storeId })}
    >
      <RunSummary
        run={run}
        attributes={{
          date: run.date !== today && formatDate(run.date),
          person: formatRunPerson(run),
          time: formatRunTime(run),
        }}
      >
        <AppText variant="caption">{t('evidence.answeredCount', { replace: run })}</AppText>
      </RunSummary>
    </Card>
  );
}
