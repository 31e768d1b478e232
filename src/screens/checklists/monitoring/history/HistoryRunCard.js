import { listRunEntries } from '@prumo/domain/monitoring';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import { RUN_STATUS_STYLES } from '../../../../components/RunStatusBadge';
import Touchable from '../../../../components/Touchable';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import useStoreLabel from '../../../../hooks/useStoreLabel';
import { SIZES } from '../../../../theme';
import RunSummary from '../RunSummary';
import HistoryAnswerRow from './HistoryAnswerRow';

export default function HistoryRunCard({ run, showsStore, isExpanded, onToggle }) {
  const getStoreLabel = useStoreLabel();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRunPerson, formatRunTime } = useEvidenceFormatters();

  return (
    <Card stripe={RUN_STATUS_STYLES[run.status].color} style={styles.card}>
      <Touchable aria-expanded={isExpanded} hitSlop={SIZES.gap} onPress={onToggle} style={styles.summary}>
        <RunSummary
          run={run}
          attributes={{
            store: showsStore && getStoreLabel(run.storeId, run.storeName),
            person: formatRunPerson(run),
            time: formatRunTime(run),
          }}
        >
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
        </RunSummary>
      </Touchable>
      {isExpanded && (
        <>
          {listRunEntries(run).map((entry) => (
            <HistoryAnswerRow key={entry.id} run={run} entry={entry} />
          ))}
          <Button
            variant="secondary"
            isCompact
            label={t('history.openRun')}
            onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a tablet, a collapsed card does not stretch to the height of an expanded one in its row.
  card: { flexGrow: 0 },
  summary: { gap: 8 },
});
