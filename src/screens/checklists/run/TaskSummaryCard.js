import { isAlertValue, isOutOfRange } from '@prumo/domain/checklists';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import useSessionServices from '../../../hooks/useSessionServices';
import { getPhotoPath } from '../../../state/checklists/photos';
import { selectQueueItems } from '../../../state/queue/slice';
import { useTheme } from '../../../theme';

function AnswerThumbnail({ photoKey }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { adapters, api, userId } = useSessionServices();
  const isOnPhone = useSelector((state) => selectQueueItems(state).some((item) => item.photoKey === photoKey));
  const source = isOnPhone
    ? { uri: adapters.photoFiles.getUri(getPhotoPath(userId, photoKey)) }
    : api.getImageSource(`/media/${photoKey}/thumbnail`);
  return (
    <Image
      source={source}
      alt={t('camera.preview')}
      cachePolicy="memory"
      style={[styles.thumbnail, { backgroundColor: colors.surface }]}
    />
  );
}

function getAnswerStyle(task, answer) {
  if (!answer) return { color: 'pending', icon: 'clock-outline' };
  if (answer.isSkipped) return { color: 'missed', icon: 'minus-circle-outline' };
  return isAlertValue(task, answer.value) ? { color: 'late', icon: 'alert' } : { color: 'done', icon: 'check' };
}

export default function TaskSummaryCard({ task, answer, onPress }) {
  const { t } = useTranslation();
  const { formatAnswerValue } = useFormatters();
  const answerStyle = getAnswerStyle(task, answer);
  const valueText = answer ? formatAnswerValue(task, answer) : t('evidence.kinds.unanswered');

  return (
    <Card stripe={answerStyle.color} onPress={onPress}>
      <Row>
        <Fill style={styles.texts}>
          <AppText variant="heading">{task.title}</AppText>
          <Badge
            {...answerStyle}
            label={isOutOfRange(task, answer?.value) ? `${valueText} · ${t('evidence.outOfRange')}` : valueText}
          />
          {answer?.note ? <AppText variant="caption">{answer.note}</AppText> : null}
        </Fill>
        {answer?.photoKey && <AnswerThumbnail photoKey={answer.photoKey} />}
        {onPress && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6 },
  thumbnail: { width: 56, height: 56, borderRadius: 10 },
});
