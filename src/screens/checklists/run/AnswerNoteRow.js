import { MAX_NOTE_LENGTH } from '@prumo/domain/validation';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/fields/TextField';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';

/** The note of an answer `draft`. `onOpenPhoto` adds the button that leads to its photo. */
export default function AnswerNoteRow({ draft, isAlert, onOpenPhoto }) {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <Fill>
        <TextField
          icon="note-edit-outline"
          placeholder={t(isAlert ? 'run.correctiveAction.label' : 'run.note')}
          maxLength={MAX_NOTE_LENGTH}
          value={draft.note}
          onChange={draft.setNote}
        />
      </Fill>
      {onOpenPhoto && (
        <IconButton
          icon={draft.photoKey ? 'image-check' : 'camera-plus-outline'}
          label={t(draft.photoKey ? 'run.viewPhoto' : 'run.addPhoto')}
          onPress={onOpenPhoto}
        />
      )}
    </Row>
  );
}
