import { MAX_MONTH_INTERVAL } from '@prumo/domain/checklists';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../../components/fields/ChipsField';
import FormField from '../../../../components/fields/FormField';
import SelectField from '../../../../components/fields/SelectField';
import WeekdaysField from '../WeekdaysField';
import RepetitionField from './RepetitionField';
import WindowListField from './WindowListField';

const MAX_MONTH_DAY = 31;
const SHORTEST_MONTH_DAY_COUNT = 28;

const buildNumberOptions = (length, formatLabel) =>
  Array.from({ length }, (_value, index) => ({ value: index + 1, label: formatLabel(index + 1) }));

/** The days and times of the routine form. */
export default function RecurrenceFields({ form }) {
  const { t } = useTranslation();
  const [isMonthly, monthDay, isRepeating] = useWatch({
    control: form.control,
    name: ['isMonthly', 'monthDay', 'isRepeating'],
  });
  const renderModeField = (name) => (
    <FormField
      form={form}
      name={name}
      component={ChipsField}
      label={t(`routines.${name}.label`)}
      options={[false, true].map((value) => ({ value, label: t(`routines.${name}.${value}`) }))}
    />
  );

  return (
    <>
      {renderModeField('isMonthly')}
      {!isMonthly && (
        <FormField form={form} name="weekdays" component={WeekdaysField} label={t('schedules.weekdays')} />
      )}
      {isMonthly && (
        <>
          <FormField
            form={form}
            name="monthDay"
            component={SelectField}
            label={t('routines.monthDay')}
            hint={monthDay > SHORTEST_MONTH_DAY_COUNT && t('routines.shortMonths')}
            options={buildNumberOptions(MAX_MONTH_DAY, String)}
          />
          <FormField
            form={form}
            name="monthInterval"
            component={SelectField}
            label={t('routines.monthInterval')}
            options={buildNumberOptions(MAX_MONTH_INTERVAL, (count) => t('routines.everyMonths', { count }))}
          />
        </>
      )}
      {renderModeField('isRepeating')}
      {!isRepeating && <FormField form={form} name="windows" component={WindowListField} />}
      {isRepeating && <FormField form={form} name="repetition" component={RepetitionField} />}
    </>
  );
}
