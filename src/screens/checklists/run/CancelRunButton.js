import { isRunOutstanding } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import useFeedback from '../../../hooks/useFeedback';
import { cancelRun } from '../../../state/checklists/runActions';

/** Cancels an unscheduled `run` that was started by mistake. Renders nothing for any other run. */
export default function CancelRunButton({ run }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const dispatch = useDispatch();
  if (run.scheduleId || !isRunOutstanding(run)) return null;

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('runActions.cancel.title', { name: run.name }),
      message: t('runActions.cancel.message'),
      confirmLabel: t('runActions.cancel.confirm'),
      cancelLabel: t('runActions.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(cancelRun(run));
  }

  return <Button variant="text" isCompact label={t('runActions.cancel.label')} onPress={confirmCancellation} />;
}
