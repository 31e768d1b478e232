import { useTranslation } from 'react-i18next';
import useActiveStore from '../../../hooks/useActiveStore';
import { useDeviceSelector } from '../../../hooks/useDevice';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import useRuntime from '../../../hooks/useRuntime';
import { selectIsClockSkewed } from '../../../state/device/slice';
import useLabelLayout from './useLabelLayout';

/** Returns `confirmDrafts(drafts)`, which resolves to false if the user declines a wrong clock or a truncated name. */
export default function useDraftConfirmation() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { formatDateTime } = useFormatters();
  const { correctedClock } = useRuntime();
  const store = useActiveStore();
  const { layOutDraft } = useLabelLayout(store);
  const isClockWrong = useDeviceSelector(selectIsClockSkewed);

  function confirmCurrentTime(now) {
    return requestConfirmation({
      title: t('labels.clockWrong.title'),
      message: t('labels.clockWrong.message', { time: formatDateTime(now, store.timezone) }),
      confirmLabel: t('labels.clockWrong.confirm'),
    });
  }

  function confirmTruncation(drafts) {
    return requestConfirmation({
      title: t('labels.truncation.title'),
      message: [t('labels.truncation.message'), ...new Set(drafts.map((draft) => draft.productName))].join('\n\n'),
      confirmLabel: t('labels.truncation.confirm'),
    });
  }

  return async function confirmDrafts(drafts) {
    const now = correctedClock.now();
    if (isClockWrong && !(await confirmCurrentTime(now))) return false;
    const truncatedDrafts = drafts.filter((draft) => layOutDraft(draft, now).isNameTruncated);
    return truncatedDrafts.length === 0 || confirmTruncation(truncatedDrafts);
  };
}
