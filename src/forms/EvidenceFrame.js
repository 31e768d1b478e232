import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Fill from '../components/Fill';
import Row from '../components/Row';
import { SIZES } from '../theme';
import PhotoThumbnail from './PhotoThumbnail';
import TaskTitle from './TaskTitle';

/** What every read-only answer has around its value: the task's title, the photo and the note. */
export default function EvidenceFrame({ answer, children }) {
  return (
    <>
      <TaskTitle task={answer.task} />
      <Row gap={SIZES.gap} style={styles.row}>
        <Fill style={styles.text}>{children}</Fill>
        {answer.photoKey ? <PhotoThumbnail photoKey={answer.photoKey} title={answer.task.title} /> : null}
      </Row>
      {answer.note ? <AppText>{`“${answer.note}”`}</AppText> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { gap: 4 },
});
