import { getPeriodIncluding } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import { useState } from 'react';
import useRuntime from '../../../hooks/useRuntime';

/** Returns a `period` of `dayCount` days that includes `date`, by default today, with the props of PeriodChoice. */
export default function usePeriodChoice({ date, timezone }, initialDayCount) {
  const { correctedClock } = useRuntime();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const today = getLocalDate(correctedClock.now(), timezone);
  const period = getPeriodIncluding(date ?? today, today, dayCount);
  return { period, isRecent: period.to === today, dayCount, onChange: setDayCount };
}
