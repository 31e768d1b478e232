import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Evidence from '../../../../forms/Evidence';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import AttributeList from '../../AttributeList';
import AlertStatus from '../alerts/AlertStatus';
import FlagBadge from '../FlagBadge';
import KindBadge from '../KindBadge';
import ReadingsButton from '../readings/ReadingsButton';
import AnswerLocation from './AnswerLocation';

function getStripeColor(answer, kind) {
  if (answer.alert) return 'late';
  if (kind !== 'counted' || answer.isSkipped) return 'missed';
  return answer.flags.length > 0 ? 'pending' : 'done';
}

/** An answer with all that is known about it. `kind` is its kind in `listRunEntries`. */
export default function AnswerCard({ run, answer, kind }) {
  const { t } = useTranslation();
  const { formatPersonName, formatRunInstant } = useEvidenceFormatters();

  return (
    <Card stripe={getStripeColor(answer, kind)}>
      <Evidence answer={answer}>
        <AttributeList
          isMultiline
          attributes={{ person: formatPersonName(answer.byUserName), time: formatRunInstant(answer.answeredAt, run) }}
        />
      </Evidence>
      <AnswerLocation run={run} answer={answer} />
      {kind !== 'counted' && (
        <View style={styles.annotation}>
          <KindBadge kind={kind} />
          <AppText variant="caption">{t(`evidence.kindExplanations.${kind}`)}</AppText>
        </View>
      )}
      {answer.flags.map((flag) => (
        <View key={flag} style={styles.annotation}>
          <FlagBadge flag={flag} />
          <AppText variant="caption">{t(`evidence.flagExplanations.${flag}`)}</AppText>
        </View>
      ))}
      {answer.alert && (
        <AlertStatus
          answer={answer}
          isReplaced={kind === 'replaced'}
          resolution={answer.alert}
          storeName={run.storeName}
          timezone={run.timezone}
        />
      )}
      {answer.task.evidence === 'number' && <ReadingsButton run={run} task={answer.task} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  annotation: { gap: 4 },
});
