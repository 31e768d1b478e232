import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import AnswerBadge, { getAnswerStyle } from '../../../forms/AnswerBadge';
import StoredPhoto from '../../../forms/StoredPhoto';
import TaskTitle from '../../../forms/TaskTitle';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import { selectUser } from '../../../state/scope/selectors';
import { useTheme } from '../../../theme';
import AttributeList from '../AttributeList';

function AnswerThumbnail({ photoKey }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <StoredPhoto
      photoKey={photoKey}
      isThumbnail
      alt={t('camera.preview')}
      style={[styles.thumbnail, { backgroundColor: colors.surface }]}
    />
  );
}

function DelayBadge({ opensAt }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { timezone } = useActiveStore();
  const label = opensAt ? t('delay.opensAt', { time: formatTime(opensAt, timezone) }) : t('delay.notOpen');
  return <Badge icon="timer-sand" label={label} />;
}

/** `delay` is the result of `getTaskDelay` while the task is not open. */
export default function TaskSummaryCard({ task, answer, delay, onPress }) {
  const { formatPersonName } = useFormatters();
  const userId = useSelector(selectUser).id;
  return (
    <Card stripe={getAnswerStyle(task, answer).color} onPress={onPress}>
      <TaskTitle task={task} />
      <Row>
        <Fill style={styles.texts}>
          {delay && !answer ? <DelayBadge opensAt={delay.opensAt} /> : <AnswerBadge task={task} answer={answer} />}
          {answer?.note ? <AppText variant="caption">{answer.note}</AppText> : null}
          {answer && answer.byUserId !== userId && (
            <AttributeList attributes={{ person: formatPersonName(answer.byUserName) }} />
          )}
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
