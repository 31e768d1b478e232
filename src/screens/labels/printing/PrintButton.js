import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { selectIsPrinting } from '../../../state/labels/slice';

export default function PrintButton({ copyCount, onPress }) {
  const { t } = useTranslation();
  const isPrinting = useSelector(selectIsPrinting);
  const idleLabel = copyCount > 0 ? t('labels.printCount', { count: copyCount }) : t('labels.printLabels');
  return (
    <Button
      icon="printer-outline"
      label={isPrinting ? t('labels.printing') : idleLabel}
      disabled={isPrinting || copyCount === 0}
      onPress={onPress}
    />
  );
}
