import { BRAZILIAN_TIMEZONES } from '@prumo/domain/stores';

/** Returns the OptionSheet option of `timezone`: its city, and for a Brazilian zone the states that it covers. */
export default function describeTimezone(t, timezone) {
  const city = timezone.split('/').pop();
  if (!BRAZILIAN_TIMEZONES.includes(timezone)) return { value: timezone, label: city.replace(/_/g, ' ') };
  return { value: timezone, label: t(`timezones.${city}.name`), description: t(`timezones.${city}.area`) };
}
