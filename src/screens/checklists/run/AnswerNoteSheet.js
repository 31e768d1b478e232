import { MAX_NOTE_LENGTH } from '@prumo/domain/validation';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import TextField from '../../../components/fields/TextField';
import Sheet from '../../../components/Sheet';
import { selectIsOnline } from '../../../state/connection/slice';

/** Asks for the note of `kind`: a `skipReason`, which is required, or a `correctiveAction`, which never blocks. */
export default function AnswerNoteSheet({ kind, note, onChange, onSave, onClose }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isSkipReason = kind === 'skipReason';

  return (
    <Sheet
      title={t(`run.${kind}.title`)}
      onClose={onClose}
      footer={<Button label={t('run.saveAnswer')} disabled={isSkipReason && note.trim() === ''} onPress={onSave} />}
    >
      {!isSkipReason && (
        <Banner
          variant={isOnline ? 'info' : 'warning'}
          message={t(isOnline ? 'run.managerIsAlerted' : 'run.warnManagerInPerson')}
        />
      )}
      <TextField
        label={t(`run.${kind}.label`)}
        autoFocus
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChange={onChange}
      />
    </Sheet>
  );
}
