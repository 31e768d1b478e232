import { useTranslation } from 'react-i18next';
import useFormatters from '../../../hooks/useFormatters';

/** Returns the texts under a product in a count: the author of `line`, if given, and each of `otherLines`. */
export default function useLineNotes(line, otherLines) {
  const { t } = useTranslation();
  const { formatPersonName, formatReading } = useFormatters();
  const authorNotes = line?.countedByName ? [t('count.countedBy', { name: formatPersonName(line.countedByName) })] : [];
  const figureNotes = otherLines.map(({ qty, unit, countedByName, isLate }) =>
    t(isLate ? 'count.lateFigure' : 'count.otherFigure', {
      name: formatPersonName(countedByName) ?? t('count.unknownAuthor'),
      quantity: formatReading(qty, unit),
    }),
  );
  return [...authorNotes, ...figureNotes];
}
