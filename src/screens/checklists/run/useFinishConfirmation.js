import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useFeedback from '../../../hooks/useFeedback';
import { finishRun } from '../../../state/checklists/runThunks';

/** Returns the function that asks, finishes `run` and leaves. While it `awaitsFinish`, leaving asks the same. */
export default function useFinishConfirmation(run, awaitsFinish) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasFinishedRef = useRef(false);
  const confirmation = {
    title: t('run.finishTitle'),
    message: t('run.finishMessage'),
    confirmLabel: t('run.finishNow'),
  };

  const [leaveRun] = useAsyncAction(async (navigationAction) => {
    const reminder = { ...confirmation, message: t('run.awaitsFinish'), cancelLabel: t('run.leaveUnfinished') };
    if (!hasFinishedRef.current && (await requestConfirmation(reminder))) await dispatch(finishRun(run));
    navigation.dispatch(navigationAction);
  });
  usePreventRemove(awaitsFinish, ({ data }) => leaveRun(data.action));

  return async function confirmFinish() {
    if (!(await requestConfirmation(confirmation))) return;
    await dispatch(finishRun(run));
    hasFinishedRef.current = true;
    navigation.goBack();
  };
}
