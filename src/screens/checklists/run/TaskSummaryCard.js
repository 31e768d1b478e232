import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import AnswerBadge, { getAnswerStyle } from '../../../forms/AnswerBadge';
import TaskTitle from '../../../forms/TaskTitle';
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

export default function TaskSummaryCard({ task, answer, onPress }) {
  return (
    <Card stripe={getAnswerStyle(task, answer).color} onPress={onPress}>
      <TaskTitle task={task} />
      <Row>
        <Fill style={styles.texts}>
          <AnswerBadge task={task} answer={answer} />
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
