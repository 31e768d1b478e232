import { buildRepeatingWindows } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../../../components/fields/DateTimeField';
import FieldFrame from '../../../../components/fields/FieldFrame';
import SelectField from '../../../../components/fields/SelectField';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';

const INTERVAL_HOURS = [1, 2, 3, 4, 5, 6, 8, 12];
const DURATION_MINUTES = [15, 30, 45, 60, 90, 120];
const HOUR_MINUTES = 60;

/** Edits a repetition: every `intervalHours` from `firstTime` to `lastTime`. */
export default function RepetitionField({ value, onChange }) {
  const { t } = useTranslation();
  const maxMinutes = value.intervalHours * HOUR_MINUTES;
  const shownValue = { ...value, durationMinutes: Math.min(value.durationMinutes, maxMinutes) };
  const startTimes = buildRepeatingWindows(value).map((window) => window.startTime);
  const hints = [
    t('routines.roundTimes', { count: startTimes.length, times: startTimes.join(', ') }),
    value.lastTime < value.firstTime && t('routines.afterMidnight'),
  ];

  const bindField = (name) => ({
    label: t(`routines.${name}`),
    value: shownValue[name],
    onChange: (fieldValue) => onChange({ ...value, [name]: fieldValue }),
  });
  const buildOptions = (name, numbers, unit) =>
    [...new Set([...numbers, shownValue[name]])].map((number) => ({ value: number, label: `${number} ${unit}` }));
  const durations = DURATION_MINUTES.filter((minuteCount) => minuteCount <= maxMinutes);

  return (
    <FieldFrame hint={hints.filter(Boolean).join(' ')}>
      <Row>
        <Fill>
          <SelectField {...bindField('intervalHours')} options={buildOptions('intervalHours', INTERVAL_HOURS, 'h')} />
        </Fill>
        <Fill>
          <SelectField {...bindField('durationMinutes')} options={buildOptions('durationMinutes', durations, 'min')} />
        </Fill>
      </Row>
      <Row>
        <Fill>
          <DateTimeField mode="time" {...bindField('firstTime')} />
        </Fill>
        <Fill>
          <DateTimeField mode="time" {...bindField('lastTime')} />
        </Fill>
      </Row>
    </FieldFrame>
  );
}
