import { findAnswerProblem, isAlertValue, isPhotoRequired, listUnansweredTasks } from '@prumo/domain/checklists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import ProgressBar from '../../../components/ProgressBar';
import CheckInput from '../../../forms/CheckInput';
import NumberInput from '../../../forms/NumberInput';
import PhotoInput from '../../../forms/PhotoInput';
import useDiscardGuard from '../../../hooks/useDiscardGuard';
import { selectIsLocationOff } from '../../../state/checklists/locationSlice';
import AnswerNoteRow from './AnswerNoteRow';
import ColleagueAnswerBanner from './ColleagueAnswerBanner';
import CorrectiveChoices from './CorrectiveChoices';
import DelayedAlertBanner from './DelayedAlertBanner';
import LocationStatus from './LocationStatus';
import PreviousAnswerRow from './PreviousAnswerRow';
import RunTimeBanner from './RunTimeBanner';
import SkipReasonSheet from './SkipReasonSheet';
import TaskScreen from './TaskScreen';
import useAnswerDraft from './useAnswerDraft';

/**
 * Answers `task`: first its value, and then, where one is required or the value opens an alert, its photo.
 * `previousTask` is the task that was saved just before, if any.
 */
export default function TaskStep({ run, task, previousTask, onSaved, onOpenTask, onShowOverview }) {
  const { t } = useTranslation();
  const isLocationOff = useSelector(selectIsLocationOff);
  const draft = useAnswerDraft(run, task, onSaved);
  const [isPhotoStage, setIsPhotoStage] = useState(task.evidence === 'photo');
  const [isSkipping, setIsSkipping] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const confirmDiscard = useDiscardGuard(draft.hasInput);

  const { value, photoKey } = draft;
  const problem = findAnswerProblem(task, { value, photoKey });
  // A slow device takes seconds to store a photo, and saving meanwhile would leave it out.
  const canSave = problem === null && !isCapturing;
  const isPhotoMissing = isPhotoRequired(task) && !photoKey;
  const asksCorrectiveAction = isPhotoStage && isAlertValue(task, value);
  const taskCount = run.tasks.length;
  const answeredCount = taskCount - listUnansweredTasks(run.tasks, run.answers).length;

  function confirmValue(confirmedValue) {
    draft.setValue(confirmedValue);
    const needsPhotoStage = isPhotoMissing || isAlertValue(task, confirmedValue);
    return needsPhotoStage ? setIsPhotoStage(true) : draft.saveValue(confirmedValue);
  }

  async function leaveTask(navigate) {
    if (await confirmDiscard()) navigate();
  }

  function renderMainAction() {
    if (isPhotoStage && problem === 'value_required') {
      return <Button label={t('run.continue')} disabled={isCapturing} onPress={() => setIsPhotoStage(false)} />;
    }
    if (isPhotoStage) {
      const label = t(asksCorrectiveAction ? 'run.saveAnswer' : 'common.confirm');
      return <Button label={label} disabled={!canSave} onPress={() => draft.saveValue(value)} />;
    }
    if (task.evidence === 'check') return null;
    const content = isPhotoMissing
      ? { icon: 'camera-outline', label: t('run.addPhoto') }
      : { label: t('common.confirm') };
    return <Button {...content} disabled={value === null} onPress={() => confirmValue(value)} />;
  }

  function renderSecondaryAction() {
    if (isPhotoStage && value !== null) {
      return (
        <Button
          variant="secondary"
          label={t('run.changeValue')}
          disabled={isCapturing}
          onPress={() => setIsPhotoStage(false)}
        />
      );
    }
    if (!task.allowSkip) return null;
    return <Button variant="secondary" label={t('answer.notApplicable')} onPress={() => setIsSkipping(true)} />;
  }

  const header = (
    <>
      <ProgressBar label={t('run.progress')} segments={[{ value: answeredCount, color: 'done' }]} total={taskCount} />
      {previousTask?.evidence === 'check' && !asksCorrectiveAction && (
        <PreviousAnswerRow run={run} task={previousTask} onPress={() => leaveTask(() => onOpenTask(previousTask.id))} />
      )}
      <RunTimeBanner run={run} />
      <ColleagueAnswerBanner
        run={run}
        task={task}
        hasInput={draft.hasInput || isCapturing}
        onSkip={onSaved}
        onShowOverview={onShowOverview}
      />
      {asksCorrectiveAction && <DelayedAlertBanner />}
      {isLocationOff && <LocationStatus />}
    </>
  );
  const footer = (
    <>
      {asksCorrectiveAction ? (
        <CorrectiveChoices
          task={task}
          value={value}
          disabled={!canSave}
          onChoose={(chosenNote) => draft.saveValue(value, chosenNote)}
        />
      ) : (
        !isLocationOff && <LocationStatus />
      )}
      <AnswerNoteRow
        draft={draft}
        isAlert={isAlertValue(task, value)}
        onOpenPhoto={isPhotoStage || isPhotoMissing ? null : () => setIsPhotoStage(true)}
      />
    </>
  );

  function renderInput() {
    const inputProps = { task, value, header, footer };
    if (isPhotoStage)
      return (
        <PhotoInput
          {...inputProps}
          photoKey={photoKey}
          onChange={draft.setPhotoKey}
          onCapturingChange={setIsCapturing}
        />
      );
    if (task.evidence === 'number') return <NumberInput {...inputProps} onChange={draft.setValue} />;
    return <CheckInput {...inputProps} followsTap={Boolean(previousTask)} onChange={confirmValue} />;
  }

  return (
    <TaskScreen
      run={run}
      task={task}
      onShowOverview={() => leaveTask(onShowOverview)}
      mainAction={renderMainAction()}
      secondaryAction={renderSecondaryAction()}
    >
      {renderInput()}
      {isSkipping && (
        <SkipReasonSheet
          note={draft.note}
          onChange={draft.setNote}
          onSave={draft.skipTask}
          onClose={() => setIsSkipping(false)}
        />
      )}
    </TaskScreen>
  );
}
