import { DEFAULT_LOCALE } from '@prumo/domain/accounts';
import { createInstance } from 'i18next';
import englishBundles from './en';
import portugueseBundles from './pt-BR';

/** Gives each `_other` key a default `_zero` form: the plural rule of Portuguese would select "0 item". */
function addZeroForms(bundle) {
  const entries = Object.entries(bundle).flatMap(([key, value]) => {
    if (typeof value !== 'string') return [[key, addZeroForms(value)]];
    const zeroKey = key.replace(/_other$/, '_zero');
    return zeroKey in bundle ? [] : [[zeroKey, value]];
  });
  return { ...bundle, ...Object.fromEntries(entries) };
}

const BUNDLES_BY_LOCALE = { 'pt-BR': portugueseBundles.map(addZeroForms), en: englishBundles };
const LOCALES_BY_LANGUAGE = { pt: 'pt-BR', en: 'en' };

/** Returns `preference`, or for `'system'` the first supported language in `languageTags`, or Portuguese. */
export function resolveLocale(preference, languageTags) {
  if (preference !== 'system') return preference;
  return languageTags.map((tag) => LOCALES_BY_LANGUAGE[tag.split('-')[0]]).find(Boolean) ?? DEFAULT_LOCALE;
}

/** Builds the translator. Each feature's bundle is merged deeply, so it can add to `errors` and `validation`. */
export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  for (const [locale, bundles] of Object.entries(BUNDLES_BY_LOCALE)) {
    bundles.forEach((bundle) => i18n.addResourceBundle(locale, 'translation', bundle, true));
  }
  return i18n;
}
