import { LOCALES } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useAdapters from '../../hooks/useAdapters';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import { resolveLocale } from '../../locales';
import { preferencesChanged } from '../../state/device/slice';
import { saveLocale } from '../../state/profile/thunks';
import { THEMES } from '../../theme';
import OptionRow from './OptionRow';

/** The language and the theme, which all accounts of the device share. */
export default function PreferenceRows() {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const dispatch = useDispatch();
  const dispatchToDevice = useDeviceDispatch();
  const preferences = useDeviceSelector((state) => state.preferences);
  const buildOptions = (values) =>
    ['system', ...values].map((value) => ({ value, label: t(`settings.options.${value}`) }));

  async function changeLanguage(language) {
    const locale = resolveLocale(language, system.getLanguageTags());
    dispatchToDevice(preferencesChanged({ language }));
    await dispatch(saveLocale(locale, t(`settings.options.${locale}`)));
  }

  return (
    <>
      <OptionRow
        icon="translate"
        title={t('settings.language')}
        options={buildOptions(LOCALES)}
        value={preferences.language}
        onChange={changeLanguage}
      />
      <OptionRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        options={buildOptions(Object.keys(THEMES))}
        value={preferences.theme}
        onChange={(theme) => dispatchToDevice(preferencesChanged({ theme }))}
      />
    </>
  );
}
