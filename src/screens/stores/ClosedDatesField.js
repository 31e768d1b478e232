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

/** Edits the closed dates from today on. Past dates stay in `value`, because phones derive past runs from them. */
export default function ClosedDatesField({ value, error, timezone, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getLocalDate(useNow(), timezone);
  const [pickedDate, setPickedDate] = useState(null);
  const upcomingDates = value.filter((date) => date >= today).sort();
  const isPickedDatePast = pickedDate !== null && pickedDate < today;

  function addDate(date) {
    setPickedDate(date);
    if (date >= today && !value.includes(date)) onChange([...value, date]);
  }

  return (
    <>
      <SectionTitle>{t('stores.closedDates.title')}</SectionTitle>
      <AppText variant="caption">{t('stores.closedDates.hint')}</AppText>
      <DateTimeField
        placeholder={t('stores.closedDates.add')}
        value={null}
        error={isPickedDatePast ? t('stores.closedDates.pastDate') : error}
        onChange={addDate}
      />
      {value.includes(pickedDate) && (
        <Button
          variant="text"
          isCompact
          icon="plus"
          label={t('stores.closedDates.addNext')}
          onPress={() => addDate(addDays(pickedDate, 1))}
        />
      )}
      {upcomingDates.length > 0 && (
        <Row isWrapped>
          {upcomingDates.map((date) => (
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
