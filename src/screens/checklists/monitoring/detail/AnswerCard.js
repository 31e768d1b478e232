import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import Evidence from '../../../../forms/Evidence';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import AlertStatus from '../alerts/AlertStatus';
import FlagBadge from '../FlagBadge';
import ReadingsButton from '../readings/ReadingsButton';

const KIND_ICONS = { replaced: 'history', conflicting: 'call-split' };

function getStripeColor(answer, kind) {
  if (answer.alert) return 'late';
  if (kind !== 'counted' || answer.isSkipped) return 'missed';
  return answer.flags.length > 0 ? 'pending' : 'done';
}

/** An answer with all that is known about it. `kind` is its kind in `listRunEntries`. */
export default function AnswerCard({ run, answer, kind }) {
  const { t } = useTranslation();
  const { formatAnswerAuthor, formatAnswerLocation, formatReceipt } = useEvidenceFormatters();
  const location = formatAnswerLocation(answer);

  return (
    <Card stripe={getStripeColor(answer, kind)}>
      <Evidence key={answer.id} answer={answer}>
        <AppText variant="caption">{formatAnswerAuthor(answer, run)}</AppText>
      </Evidence>
      <View>
        {location && <AppText variant="caption">{location}</AppText>}
        <AppText variant="caption">{formatReceipt(answer.receivedAt, run)}</AppText>
      </View>
      {kind !== 'counted' && (
        <View style={styles.remark}>
          <Badge icon={KIND_ICONS[kind]} label={t(`evidence.kinds.${kind}`)} />
          <AppText variant="caption">{t(`evidence.kindExplanations.${kind}`)}</AppText>
        </View>
      )}
      {answer.flags.map((flag) => (
        <View key={flag} style={styles.remark}>
          <FlagBadge flag={flag} />
          <AppText variant="caption">{t(`evidence.flagExplanations.${flag}`)}</AppText>
        </View>
      ))}
      {answer.alert && (
        <AlertStatus answer={answer} resolution={answer.alert} storeName={run.storeName} timezone={run.timezone} />
      )}
      {answer.task.evidence === 'number' && <ReadingsButton run={run} task={answer.task} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  remark: { gap: 4 },
});
