import { getTaskDelay } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import SkipReasonSheet from './SkipReasonSheet';
import TaskScreen from './TaskScreen';
import useAnswerDraft from './useAnswerDraft';

/** Stands in for a `task` whose delay has not ended. It can only be skipped, if the task allows that. */
export default function DelayedTaskStep({ run, task, onSaved, onOpenTask, onShowOverview }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const store = useActiveStore();
  const draft = useAnswerDraft(run, task, onSaved);
  const [isSkipping, setIsSkipping] = useState(false);
  const { prerequisite, opensAt } = getTaskDelay(task, run);
  const rule = t('delay.rule', { title: task.title, minutes: task.delayMinutes, prerequisite: prerequisite.title });

  return (
    <TaskScreen
      run={run}
      task={task}
      onShowOverview={onShowOverview}
      mainAction={
        opensAt ? (
          <Button label={t('delay.leave')} onPress={navigation.goBack} />
        ) : (
          <Button label={t('delay.openPrerequisite')} onPress={() => onOpenTask(prerequisite.id)} />
        )
      }
      secondaryAction={
        task.allowSkip && (
          <Button variant="secondary" label={t('answer.notApplicable')} onPress={() => setIsSkipping(true)} />
        )
      }
    >
      <ScrollContent>
        <EmptyState
          icon="timer-sand"
          title={opensAt ? t('delay.opensAt', { time: formatTime(opensAt, store.timezone) }) : t('delay.notOpen')}
          message={opensAt ? `${rule} ${t('delay.reminder')}` : rule}
        />
      </ScrollContent>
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
