import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useFeedback from '../../../hooks/useFeedback';
import { markContainers, refreshLabels } from '../../../state/labels/labelThunks';

/** Returns `markAndReport(containers, outcome)`, which says how many it marked and how many a colleague already had. */
export default function useMarking() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();

  return async function markAndReport(containers, outcome) {
    await dispatch(refreshLabels());
    const { length: count } = await dispatch(markContainers(containers, outcome));
    const skippedCount = containers.length - count;
    const parts = [
      count > 0 && t(`labels.outcomeCount.${outcome}`, { count }),
      skippedCount > 0 && t('labels.alreadyMarked', { count: skippedCount }),
    ];
    showToast(parts.filter(Boolean).join(' · '), skippedCount > 0 ? 'warning' : 'info');
  };
}
