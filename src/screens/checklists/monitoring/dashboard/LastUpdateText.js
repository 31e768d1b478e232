import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import useNow from '../../../../hooks/useNow';

const UNITS = [
  { name: 'days', durationMs: DAY_MS },
  { name: 'hours', durationMs: HOUR_MS },
  { name: 'minutes', durationMs: MINUTE_MS },
  { name: 'seconds', durationMs: SECOND_MS },
];

/** Renders "Updated 12 s ago" inside a Text. It is a component so that only this text renders every second. */
export default function LastUpdateText({ fetchedAt }) {
  const { t } = useTranslation();
  const ageMs = Date.parse(useNow(SECOND_MS)) - Date.parse(fetchedAt);
  const unit = UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) return t('dashboard.updated.now');
  return t(`dashboard.updated.${unit.name}`, { count: Math.floor(ageMs / unit.durationMs) });
}
