import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Evidence from '../../../../forms/Evidence';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import { useTheme } from '../../../../theme';

/** One `entry` of `listRunEntries`, in brief. */
export default function HistoryAnswerRow({ run, entry }) {
  const { colors } = useTheme();
  const { formatAnswerAuthor, listEntryRemarks } = useEvidenceFormatters();
  const { task, answer } = entry;
  const remarks = listEntryRemarks(entry).join(' · ');

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {answer ? (
        <Evidence answer={answer}>
          <AppText variant="caption">{formatAnswerAuthor(answer, run)}</AppText>
        </Evidence>
      ) : (
        <AppText variant="heading">{task.title}</AppText>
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
  row: { gap: 4, paddingTop: 8, borderTopWidth: 1 },
});
