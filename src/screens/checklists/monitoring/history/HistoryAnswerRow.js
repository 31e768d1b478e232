import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Evidence from '../../../../forms/Evidence';
import TaskTitle from '../../../../forms/TaskTitle';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import { SIZES, useTheme } from '../../../../theme';
import AttributeList from '../../AttributeList';

/** One `entry` of `listRunEntries`, in brief. */
export default function HistoryAnswerRow({ run, entry }) {
  const { colors } = useTheme();
  const { formatPersonName, formatRunInstant, listEntryAnnotations } = useEvidenceFormatters();
  const { task, answer } = entry;
  const annotations = listEntryAnnotations(entry).join(' · ');

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {answer ? (
        <Evidence answer={answer}>
          <AttributeList
            attributes={{ person: formatPersonName(answer.byUserName), time: formatRunInstant(answer.answeredAt, run) }}
          />
        </Evidence>
      ) : (
        <TaskTitle task={task} />
      )}
      {annotations ? (
        <AppText variant="label" color={answer?.alert ? 'danger' : 'secondaryText'}>
          {annotations}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginTop: 4, paddingTop: SIZES.gap, borderTopWidth: 1 },
});
