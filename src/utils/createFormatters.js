import { FORMER_MEMBER_NAME } from '@prumo/domain/access';
import { parseDecimal } from '@prumo/domain/input';
import { getLocalDate, getLocalTime, getWeekday } from '@prumo/domain/time';

/** Builds the display formatters of `locale`, with `t` fixed to it. */
export default function createFormatters(t, locale) {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const moneyFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });

  function formatDate(date) {
    const [year, month, day] = date.split('-');
    return t('calendar.date', { year, month, day });
  }

  const getMonthName = (dateOrMonth) => t(`calendar.months.${Number(dateOrMonth.slice(5, 7)) - 1}`);

  const formatNumber = (value) => numberFormat.format(value).replace('-', '−');
  const formatReading = (value, unit) => (unit ? `${formatNumber(value)} ${unit}` : formatNumber(value));

  /** Formats a task's limits as "0 a 5 °C", or returns null when it has none. */
  function formatRange({ min, max, unit }) {
    if (min == null) return max == null ? null : t('answer.atMost', { max: formatReading(max, unit) });
    if (max == null) return t('answer.atLeast', { min: formatReading(min, unit) });
    return t('answer.between', { min: formatNumber(min), max: formatReading(max, unit) });
  }

  function formatAnswerValue(task, answer) {
    if (answer.isSkipped) return t('answer.notApplicable');
    if (task.evidence === 'number') return formatReading(answer.value, task.unit);
    if (task.evidence === 'photo') return t('answer.photoTaken');
    return t(answer.value ? 'answer.conforms' : 'answer.doesNotConform');
  }

  return {
    formatNumber,
    formatReading,
    formatRange,
    formatAnswerValue,
    formatDate,
    formatBoolean: (value) => t(value ? 'common.yes' : 'common.no'),
    formatTime: getLocalTime,
    formatDateTime: (instant, timezone) =>
      `${formatDate(getLocalDate(instant, timezone))} ${getLocalTime(instant, timezone)}`,
    /** Formats a date as "Quinta, 7 de janeiro". */
    formatLongDate: (date) =>
      t('calendar.longDate', {
        weekday: t(`calendar.weekdays.${getWeekday(date)}`),
        day: Number(date.slice(8)),
        month: getMonthName(date),
      }),
    /** Formats a date as "Qui, 07/01". */
    formatShortDate(date) {
      const [, month, day] = date.split('-');
      return t('calendar.shortDate', { weekday: t(`calendar.shortWeekdays.${getWeekday(date)}`), month, day });
    },
    formatMonth(month) {
      const text = t('calendar.month', { month: getMonthName(month), year: month.slice(0, 4) });
      return text[0].toUpperCase() + text.slice(1);
    },
    formatMoney: (amountCents) =>
      `${amountCents < 0 ? '−' : ''}R$\u00a0${moneyFormat.format(Math.abs(amountCents) / 100)}`,
    /** Formats `value` as editable text that parses back to it. */
    formatNumberInput(value, { isMoney = false } = {}) {
      if (typeof value !== 'number') return '';
      const text = isMoney ? (value / 100).toFixed(2) : String(value);
      return locale === 'en' && !parseDecimal(text).invalidReason ? text : text.replace('.', ',');
    },
    formatTaxId: (taxId) => taxId.replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5'),
    formatPersonName: (name) => (name === FORMER_MEMBER_NAME ? t('common.formerMember') : name),
    formatError: (error) => t([`errors.${error.code}`, 'errors.unexpected'], { replace: error.details }),
  };
}
