import createFormatters from './createFormatters';

// Constructing an Intl.NumberFormat is slow on Hermes, so all callers share one set per locale.
const formattersByLocale = new Map();

export default function getFormatters(i18n) {
  const locale = i18n.language;
  if (!formattersByLocale.has(locale)) formattersByLocale.set(locale, createFormatters(i18n.getFixedT(locale), locale));
  return formattersByLocale.get(locale);
}
