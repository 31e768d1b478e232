import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import { selectUser } from '../../../state/scope/selectors';

/**
 * Says that a colleague has answered `task` or finished `run`. When that happens while the task is on screen and the
 * user has entered nothing, it moves on with `onSkip` or `onShowOverview`.
 */
export default function ColleagueAnswerBanner({ run, task, hasInput, onSkip, onShowOverview }) {
  const { t } = useTranslation();
  const { formatAnswerValue, formatPersonName } = useFormatters();
  const { showToast } = useFeedback();
  const userId = useSelector(selectUser).id;
  const answer = run.answers.find(({ taskDefId, byUserId }) => taskDefId === task.id && byUserId !== userId);
  const [initialAnswerId] = useState(answer?.id);
  const answerText =
    answer &&
    t('run.colleagueAnswered', {
      name: formatPersonName(answer.byUserName),
      title: task.title,
      value: formatAnswerValue(answer.task, answer),
    });

  const leaveTask = useEffectEvent(() => {
    if (run.finishedAt) return onShowOverview();
    showToast(answerText, 'warning');
    return onSkip();
  });
  const isOvertaken = Boolean(run.finishedAt) || (Boolean(answer) && answer.id !== initialAnswerId);
  useEffect(() => {
    if (isOvertaken && !hasInput) leaveTask();
  }, [isOvertaken, hasInput]);

  if (run.finishedAt) {
    return (
      <Banner
        icon="account-check-outline"
        message={t('run.colleagueFinished', { name: formatPersonName(run.finishedByUserName) })}
      />
    );
  }
  return answer ? <Banner icon="account-check-outline" message={`${answerText} ${t('run.replacesAnswer')}`} /> : null;
}
