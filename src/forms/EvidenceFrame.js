import { isAlertValue } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Fill from '../components/Fill';
import Row from '../components/Row';
import { SIZES } from '../theme';
import PhotoThumbnail from './PhotoThumbnail';
import TaskTitle from './TaskTitle';

/** What every read-only answer has around its value: the task's title, the photo and the note. */
export default function EvidenceFrame({ answer, children }) {
  const { t } = useTranslation();
  return (
    <>
      <TaskTitle task={answer.task} />
      <Row gap={SIZES.gap} style={styles.row}>
        <Fill style={styles.text}>{children}</Fill>
        {answer.photoKey ? <PhotoThumbnail photoKey={answer.photoKey} title={answer.task.title} /> : null}
      </Row>
      {answer.note ? <AppText>{`“${answer.note}”`}</AppText> : null}
      {!answer.note && isAlertValue(answer.task, answer.value) && (
        <Badge color="pending" icon="note-off-outline" label={t('evidence.noCorrectiveNote')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { gap: 4 },
});
