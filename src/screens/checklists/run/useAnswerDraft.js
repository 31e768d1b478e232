import { joinNotes } from '@prumo/domain/checklists';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useNewId from '../../../hooks/useNewId';
import { saveAnswer } from '../../../state/checklists/runThunks';

/** Holds the unsaved answer to `task`. `chosenNote`, where it is given, joins the typed note. */
export default function useAnswerDraft(run, task, onSaved) {
  const dispatch = useDispatch();
  const id = useNewId();
  const [value, setValue] = useState(null);
  const [photoKey, setPhotoKey] = useState(null);
  const [note, setNote] = useState('');

  async function saveFields(fields, chosenNote) {
    await dispatch(saveAnswer(run, { id, taskDefId: task.id, photoKey, note: joinNotes(chosenNote, note), ...fields }));
    onSaved();
  }

  return {
    value,
    photoKey,
    note,
    hasInput: value !== null || photoKey !== null || note !== '',
    setValue,
    setPhotoKey,
    setNote,
    saveValue: (savedValue, chosenNote) => saveFields({ value: savedValue }, chosenNote),
    skipTask: (chosenNote) => saveFields({ isSkipped: true }, chosenNote),
  };
}
