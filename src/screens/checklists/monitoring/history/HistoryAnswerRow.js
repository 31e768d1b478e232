import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Evidence from '../../../../forms/Evidence';
import TaskTitle from '../../../../forms/TaskTitle';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import { SIZES, useTheme } from '../../../../theme';
import FactList from '../../FactList';

/** One `entry` of `listRunEntries`, in brief. */
export default function HistoryAnswerRow({ run, entry }) {
  const { colors } = useTheme();
  const { formatPersonName, formatRunInstant, listEntryRemarks } = useEvidenceFormatters();
  const { task, answer } = entry;
  const remarks = listEntryRemarks(entry).join(' · ');

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {answer ? (
        <Evidence answer={answer}>
          <FactList
            facts={{ person: formatPersonName(answer.byUserName), time: formatRunInstant(answer.answeredAt, run) }}
          />
        </Evidence>
      ) : (
        <TaskTitle task={task} />
      )}
      {remarks ? (
        <AppText variant="label" color={answer?.alert ? 'danger' : 'secondaryText'}>
          {remarks}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginTop: 4, paddingTop: SIZES.gap, borderTopWidth: 1 },
});
