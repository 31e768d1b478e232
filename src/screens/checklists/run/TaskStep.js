import { findAnswerProblem, isAlertValue, isPhotoRequired, listUnansweredTasks } from '@prumo/domain/checklists';
import { MAX_NOTE_LENGTH } from '@prumo/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import TextField from '../../../components/fields/TextField';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import CheckInput from '../../../forms/CheckInput';
import NumberInput from '../../../forms/NumberInput';
import PhotoInput from '../../../forms/PhotoInput';
import useActiveStore from '../../../hooks/useActiveStore';
import useDiscardGuard from '../../../hooks/useDiscardGuard';
import useNewId from '../../../hooks/useNewId';
import { selectIsLocationOff } from '../../../state/checklists/locationSlice';
import { saveAnswer } from '../../../state/checklists/runThunks';
import { selectIsOnline } from '../../../state/connection/slice';
import AnswerNoteSheet from './AnswerNoteSheet';
import LocationStatus from './LocationStatus';
import RunTimeBanner from './RunTimeBanner';

const VALUE_INPUTS = { number: NumberInput, check: CheckInput };

/** Answers `task`. One that needs both takes its value first and its photo second. */
export default function TaskStep({ run, task, onSaved, onShowOverview }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const isOnline = useSelector(selectIsOnline);
  const isLocationOff = useSelector(selectIsLocationOff);
  const answerId = useNewId();
  const ValueInput = VALUE_INPUTS[task.evidence];
  const [value, setValue] = useState(null);
  const [photoKey, setPhotoKey] = useState(null);
  const [note, setNote] = useState('');
  const [isPhotoStage, setIsPhotoStage] = useState(!ValueInput);
  const [noteKind, setNoteKind] = useState(null);
  const confirmDiscard = useDiscardGuard(value !== null || photoKey !== null || note !== '');

  const isAlert = isAlertValue(task, value);
  const taskCount = run.tasks.length;
  const answeredCount = taskCount - listUnansweredTasks(run.tasks, run.answers).length;

  async function saveFields(fields) {
    await dispatch(saveAnswer(run, { id: answerId, taskDefId: task.id, note, ...fields }));
    onSaved();
  }

  const saveEvidence = () => saveFields({ value, photoKey });

  function confirmAnswer() {
    const needsFollowUp = isAlert && (note.trim() === '' || !isOnline);
    return needsFollowUp ? setNoteKind('correctiveAction') : saveEvidence();
  }

  async function showOverview() {
    if (await confirmDiscard()) onShowOverview();
  }

  const mainAction =
    isPhotoRequired(task) && !isPhotoStage ? (
      <Button
        icon="camera-outline"
        label={t('run.addPhoto')}
        disabled={value === null}
        onPress={() => setIsPhotoStage(true)}
      />
    ) : (
      <Button
        label={t('common.confirm')}
        disabled={findAnswerProblem(task, { value, photoKey }) !== null}
        onPress={confirmAnswer}
      />
    );
  const secondaryAction =
    isPhotoStage && ValueInput ? (
      <Button variant="secondary" label={t('run.changeValue')} onPress={() => setIsPhotoStage(false)} />
    ) : (
      task.allowSkip && (
        <Button variant="secondary" label={t('answer.notApplicable')} onPress={() => setNoteKind('skipReason')} />
      )
    );
  const inputProps = {
    task,
    value,
    header: (
      <>
        <ProgressBar label={t('run.progress')} segments={[{ value: answeredCount, color: 'done' }]} total={taskCount} />
        <RunTimeBanner run={run} />
        {isLocationOff && <LocationStatus />}
      </>
    ),
    footer: (
      <>
        {!isLocationOff && <LocationStatus />}
        <TextField
          icon="note-edit-outline"
          placeholder={t(isAlert ? 'run.correctiveAction.label' : 'run.note')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChange={setNote}
        />
      </>
    ),
  };

  return (
    <Screen
      title={run.name}
      subtitle={`${t('run.taskPosition', { position: run.tasks.indexOf(task) + 1, taskCount })} · ${store.name}`}
      headerLineCount={1}
      headerActions={[{ icon: 'format-list-checks', label: t('run.allTasks'), onPress: showOverview }]}
      mainAction={mainAction}
      secondaryAction={secondaryAction}
    >
      {isPhotoStage ? (
        <PhotoInput {...inputProps} photoKey={photoKey} onChange={setPhotoKey} />
      ) : (
        <ValueInput {...inputProps} onChange={setValue} />
      )}
      {noteKind && (
        <AnswerNoteSheet
          kind={noteKind}
          note={note}
          onChange={setNote}
          onSave={noteKind === 'skipReason' ? () => saveFields({ isSkipped: true }) : saveEvidence}
          onClose={() => setNoteKind(null)}
        />
      )}
    </Screen>
  );
}
