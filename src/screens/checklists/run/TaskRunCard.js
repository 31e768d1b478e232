import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { RUN_STATUS_STYLES } from '../../../components/RunStatusBadge';
import CancelRunButton from './CancelRunButton';
import TaskRunSummary from './TaskRunSummary';
import useRunTimeText from './useRunTimeText';

/** One checklist's rounds in a section of Tasks: the first of `runs`, and the others behind a toggle. */
export default function TaskRunCard({ runs: [firstRun, ...otherRuns], now, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeRunTime = useRunTimeText(now);
  const [isExpanded, setIsExpanded] = useState(false);
  const openRun = (run) => navigation.navigate('ChecklistRun', { runId: run.id });

  return (
    <Card stripe={isCompact ? undefined : RUN_STATUS_STYLES[firstRun.status].color} style={styles.card}>
      {isCompact ? (
        <ListRow
          icon="clock-outline"
          title={firstRun.name}
          subtitle={`${t(`runStatus.${firstRun.status}`)} · ${describeRunTime(firstRun)}`}
          onPress={() => openRun(firstRun)}
        />
      ) : (
        <TaskRunSummary run={firstRun} now={now} onPress={() => openRun(firstRun)} />
      )}
      <CancelRunButton run={firstRun} />
      {otherRuns.length > 0 && (
        <ListRow
          aria-expanded={isExpanded}
          color="primary"
          icon="repeat"
          title={t('tasks.otherRounds', { count: otherRuns.length })}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded &&
        otherRuns.map((run) => (
          <ListRow
            key={run.id}
            icon={RUN_STATUS_STYLES[run.status].icon}
            title={describeRunTime(run)}
            onPress={() => openRun(run)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
});
