import { MAX_NOTE_LENGTH } from '@prumo/domain/validation';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import TextField from '../../../components/fields/TextField';
import Sheet from '../../../components/Sheet';
import NoteChoices from './NoteChoices';

const REASON_KEYS = ['absent', 'unused', 'maintenance'];

/** Asks why a task does not apply. `onSave` receives the chosen reason, or nothing when `note` is the reason. */
export default function SkipReasonSheet({ note, onChange, onSave, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('run.skipReason.title')}
      onClose={onClose}
      footer={<Button label={t('run.saveAnswer')} disabled={note.trim() === ''} onPress={() => onSave()} />}
    >
      <NoteChoices
        label={t('run.skipReason.choose')}
        notes={REASON_KEYS.map((key) => t(`run.skipReason.choices.${key}`))}
        onChoose={onSave}
      />
      <TextField
        label={t('run.skipReason.label')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChange={onChange}
      />
    </Sheet>
  );
}
