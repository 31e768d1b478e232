import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import useFormatters from '../../../hooks/useFormatters';

/** Names the author of `line`, if given, and shows the quantity of each of `otherLines`. */
export default function LineNotes({ line, otherLines }) {
  const { t } = useTranslation();
  const { formatPersonName, formatReading } = useFormatters();

  return (
    <>
      {line?.countedByName && (
        <AppText variant="caption">{t('count.countedBy', { name: formatPersonName(line.countedByName) })}</AppText>
      )}
      {otherLines.map(({ id, qty, unit, countedByName, isLate }) => (
        <AppText key={id} variant="label">
          {t(isLate ? 'count.lateQuantity' : 'count.otherQuantity', {
            name: formatPersonName(countedByName) ?? t('count.unknownAuthor'),
            quantity: formatReading(qty, unit),
          })}
        </AppText>
      ))}
    </>
  );
}
