import { countCopies } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import useActiveStore from '../../hooks/useActiveStore';
import { useDeviceSelector } from '../../hooks/useDevice';
import useFeedback from '../../hooks/useFeedback';
import useFormatters from '../../hooks/useFormatters';
import useRuntime from '../../hooks/useRuntime';
import { selectIsClockSkewed } from '../../state/device/slice';
import { recordDrafts } from '../../state/labels/labelThunks';
import { selectDrafts, selectIsPrinting } from '../../state/labels/slice';

/** Prints the drafts or the unprinted labels in their views, and otherwise opens the scanner. */
export default function LabelsMainAction({ view, unprintedLabels, onPrint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const { formatDateTime } = useFormatters();
  const { correctedClock } = useRuntime();
  const store = useActiveStore();
  const drafts = useSelector((state) => selectDrafts(state, store.id));
  const isPrinting = useSelector(selectIsPrinting);
  const isClockWrong = useDeviceSelector(selectIsClockSkewed);

  function confirmCurrentTime() {
    return requestConfirmation({
      title: t('labels.clockWrong.title'),
      message: t('labels.clockWrong.message', { time: formatDateTime(correctedClock.now(), store.timezone) }),
      confirmLabel: t('labels.clockWrong.confirm'),
    });
  }

  async function printDrafts() {
    if (isClockWrong && !(await confirmCurrentTime())) return;
    await onPrint(await dispatch(recordDrafts(store)));
  }

  const isPrintAction = view === 'print' || (view === 'unprinted' && unprintedLabels.length > 0);
  if (!isPrintAction) {
    return (
      <Button
        key="scan"
        icon="qrcode-scan"
        label={t('labels.scanner.title')}
        onPress={() => navigation.navigate('LabelScanner')}
      />
    );
  }

  const count = countCopies(view === 'print' ? drafts : unprintedLabels);
  const idleLabel = count > 0 ? t('labels.printCount', { count }) : t('labels.printLabels');
  return (
    <Button
      icon="printer-outline"
      label={isPrinting ? t('labels.printing') : idleLabel}
      disabled={isPrinting || count === 0}
      onPress={view === 'print' ? printDrafts : () => onPrint(unprintedLabels)}
    />
  );
}
