import { addDays, getLocalDate } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import DateTimeField from '../../components/fields/DateTimeField';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';

const RECENT_DAY_COUNT = 31;

/** Edits the closed dates. It lists the recent and upcoming ones, and older ones from the last that was picked. */
export default function ClosedDatesField({ value, error, timezone, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getLocalDate(useNow(), timezone);
  const [pickedDate, setPickedDate] = useState(null);
  const recentDate = addDays(today, -RECENT_DAY_COUNT);
  const shownDates = value.filter((date) => date >= recentDate || (pickedDate !== null && date >= pickedDate)).sort();

  function addDate(date) {
    setPickedDate(date);
    if (!value.includes(date)) onChange([...value, date]);
  }

  return (
    <>
      <SectionTitle>{t('stores.closedDates.title')}</SectionTitle>
      <AppText variant="caption">{t('stores.closedDates.hint')}</AppText>
      <DateTimeField placeholder={t('stores.closedDates.add')} value={null} error={error} onChange={addDate} />
      {value.includes(pickedDate) && (
        <Button
          variant="text"
          isCompact
          icon="plus"
          label={t('stores.closedDates.addNext')}
          onPress={() => addDate(addDays(pickedDate, 1))}
        />
      )}
      {shownDates.length > 0 && (
        <Row isWrapped>
          {shownDates.map((date) => (
            <Chip
              key={date}
              icon="close"
              label={formatDate(date)}
              aria-label={t('stores.closedDates.remove', { date: formatDate(date) })}
              onPress={() => onChange(value.filter((closedDate) => closedDate !== date))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
