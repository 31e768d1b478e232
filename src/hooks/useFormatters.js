import { useTranslation } from 'react-i18next';
import createFormatters from '../utils/createFormatters';

// Constructing an Intl.NumberFormat is slow on Hermes, so every component shares one set per locale.
const formattersByLocale = new Map();

export function getFormatters(i18n) {
  const locale = i18n.language;
  if (!formattersByLocale.has(locale)) formattersByLocale.set(locale, createFormatters(i18n.getFixedT(locale), locale));
  return formattersByLocale.get(locale);
}

export default function useFormatters() {
  return getFormatters(useTranslation().i18n);
}
